// Screens that are further back in the stack stay in the document, so these find visible things only.

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const text = (page, words) => page.getByText(words).filter({ visible: true }).first();
