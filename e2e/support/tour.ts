/** Walks through every screen and kind of sheet as the demo company's user with every role, and calls `look` at each. */
export async function tour(lena, origin, look) {
  async function stop(name, ...steps) {
    for (const step of steps) await (typeof step === 'function' ? step() : lena.main.control(step).first().click());
    await look(name);
  }
  const link = (path) => () => lena.page.goto(origin + path);
  const tab = (name) => () => lena.tab(name);
  const choose = (name) => () => lena.control(name, 'radio').first().click();
  const inSheet = (name) => () => lena.sheet.tap(name);
  const close = inSheet(/^Close$/);

  await stop('home');
  await stop('agenda', link('/agenda'));
  await stop('month', choose('Month'));
  await stop('inbox', link('/inbox'));
  await stop('account', link('/account'));
  await stop('uploads', 'Uploads');
  await stop('not found', link('/nowhere'));
  await stop('my cases', link('/my-cases'));
  await stop('search', link('/search'), () => lena.fill({ 'Search inside cases': 'survey' }));

  await stop('cases', link('/cases'));
  await stop('overview', 'Actions for Cases', inSheet('Overview'));
  await stop('case form', link('/cases'), 'New case');
  await stop('lawyer picker', 'Lawyer');
  await stop('handover', close, 'Back', 'Actions for Cases', inSheet('Hand over cases'));
  await stop('summary', 'Back', 'Spoiled vaccine');
  await stop('case history', 'History');
  await stop('close case', 'Back', 'Close case');
  await stop('procedures', close, tab('Procedures'));
  await stop('procedure form', 'Add procedure');
  await stop('messages', 'Back', tab('Messages'));
  await stop('documents', tab('Documents'));
  await stop('viewer', /PDF/, () => lena.page.locator('canvas').first().waitFor());

  await stop('medical', link('/medical'));
  await stop('insurance used', 'Insurance');
  await stop('days taken', 'Back', 'Sick days');
  await stop('history', 'Back', 'History');
  await stop('reports', 'Back', 'Reports');
  await stop('leave', 'Back', 'Leave requests');
  await stop('leave form', 'Back', 'Request leave');
  await stop('upcoming', 'Back', 'See all');
  await stop('appointment', /Booked/);
  await stop('approvals', link('/approvals'));
  await stop('rejection', 'Reject');

  await stop('admin', link('/admin'));
  await stop('stranded', /with no approver/);
  await stop('user form', 'Set a manager');
  await stop('users', 'Back', 'Back', 'Users');
  await stop('benefits', 'Back', 'Benefits');
  await stop('benefit form', 'Emma Novak');
  await stop('benefit copy', close, 'Actions for Benefits', inSheet('Copy 2027 to 2028'));
  await stop('providers', close, 'Back', 'Providers');
  await stop('provider form', 'Harbour');
  await stop('bookings', 'See bookings');
  await stop('outcomes', link('/admin/outcomes'));
  await stop('outcome', /Booked/);
  await stop('audit', link('/admin/audit'), () => lena.tick('Dates'));
  await stop('audit entry', /outcome recorded/);
  await stop('spreadsheets', link('/admin/spreadsheets'));
  await stop('import', 'Import people');
  await stop('booking', link('/medical/book'), 'Harbour', choose('Tuesday'), choose(/^\d\d:\d\d$/));
}
