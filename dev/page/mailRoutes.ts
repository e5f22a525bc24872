import { Router } from 'express';
import type { MailMessage, MailSink } from '../backend/mailSink';
import { type Html, html } from './html';
import { formatInstant, renderList, renderPage } from './layout';

function renderMailRow({ id, subject, to, receivedAt }: MailMessage): Html {
  return html`<a class="row" href="/mail/${id}">
    <span><b>${subject}</b><br /><small>${to.join(', ')}</small></span>
    <small>${formatInstant(receivedAt)}</small>
  </a>`;
}

// The sandbox runs no script of the message, and opens its links in a normal tab.
function renderMail(message: MailMessage): Html {
  return html`<p class="muted">To ${message.to.join(', ')}</p>
    <iframe
      class="card"
      title="Message"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${`${message.html}<base target="_blank">`}"
    ></iframe>
    <details class="card">
      <summary>Plain text</summary>
      <pre>${message.text}</pre>
    </details>`;
}

export function createMailRoutes({ messages }: MailSink): Router {
  const router = Router();

  router.get('/mail', (_request, response) => {
    const list = renderList(
      messages.map(renderMailRow),
      'No e-mail since the start. Try “Forgot password” in the app.',
    );
    response.send(renderPage('/mail', 'Mail', html`<div data-live>${list}</div>`));
  });

  router.get('/mail/:id', ({ params }, response) => {
    const message = messages.find(({ id }) => id === params.id);
    if (message) response.send(renderPage('/mail', message.subject, renderMail(message)));
    else response.redirect('/mail');
  });

  return router;
}
