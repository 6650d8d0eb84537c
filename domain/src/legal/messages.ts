import { z } from 'zod';
import { freeText, idField, invalid, orBlank, type Instant } from '../common';
import { orDefault } from '../common/fields';
import type { DocumentLink } from '../documents/records';

export interface Message {
  id: string;
  caseId: string;
  /** 1 for the case's first message. */
  position: number;
  senderId: string;
  senderName: string;
  body: string;
  /** Null too once the document is deleted. */
  documentId: string | null;
  document: DocumentLink | null;
  sentAt: Instant;
  readBy: string[];
}

export const messageInput = z
  .object({
    body: orDefault(freeText(5000), ''),
    documentId: orBlank(idField('Choose a document of this case.')).default(null),
  })
  .refine((message) => message.body || message.documentId, { path: ['body'], error: 'Write a message.' });
export type MessageInput = z.output<typeof messageInput>;

/** Without a position, the whole thread counts as read. */
export const readPosition = z.object({ position: z.int32('Send the position of a message.').nonnegative().nullish() });

export const FOREIGN_DOCUMENT = invalid('documentId', 'A message can link only a document of its own case.');
