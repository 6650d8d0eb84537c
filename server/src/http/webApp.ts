import compression from 'compression';
import express, { type Router } from 'express';

/** Serves the built browser app. Any path without a file of its own is a screen's link, and gets the page. */
export function serveWebApp(root: string): Router {
  return express
    .Router()
    .use(compression())
    .use('/_expo/static', express.static(`${root}/_expo/static`, { immutable: true, maxAge: '1y' }))
    .use(express.static(root, { index: false }))
    .get(/^[^.]*$/, (_req, res) => res.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } }));
}
