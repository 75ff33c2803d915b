import { ANSWERS, PROMPT, type Outcome } from '@/dev/billing/prompt';

const BUTTONS = ANSWERS.map(
  ({ label, outcome }) =>
    `<button value="${outcome}" style="flex: 1; min-height: 48px; font: inherit">${label}</button>`,
).join('');

export const askOutcome = () =>
  new Promise<Outcome>((resolve) => {
    const dialog = document.body.appendChild(document.createElement('dialog'));
    dialog.ariaLabel = PROMPT.title;
    dialog.style.cssText = 'max-width: 260px; border-radius: 12px; font: 16px system-ui';
    dialog.innerHTML = `
      <b>${PROMPT.title}</b>
      <p>${PROMPT.question}</p>
      <form method="dialog" style="display: flex; gap: 8px">${BUTTONS}</form>`;
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve((dialog.returnValue || 'cancelled') as Outcome);
    });
    dialog.showModal();
  });
