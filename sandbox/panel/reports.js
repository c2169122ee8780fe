import { button, callAndResume, element, live, row, section } from './parts.js';

const OFFICE = '/v1/backoffice';

const NEXT_STEPS = {
  sent: ['Receive', 'received'],
  received: ['Start work', 'inProgress'],
  inProgress: ['Close', 'closed'],
};

function reportRow({ id, ticket, type, status, photoKeys }) {
  const [label, next] = NEXT_STEPS[status] ?? [];
  const photos = photoKeys.length > 0 ? `, photos: ${photoKeys.length}` : '';
  return row(
    element('span', {}, `${ticket}, ${type}${photos} (${status})`),
    next
      ? button(label, () =>
          callAndResume('PATCH', `${OFFICE}/reports/${id}`, { status: next }),
        )
      : '',
  );
}

function messageRow({ category, body }) {
  return element('p', {}, `Message (${category}): ${body}`);
}

export function reportsSection() {
  return section(
    'Reports and messages',
    live(`${OFFICE}/reports?limit=3`, ({ items }) =>
      items.length > 0
        ? items.map(reportRow)
        : [element('p', {}, 'What customers report shows here.')],
    ),
    live(`${OFFICE}/messages?limit=1`, ({ items }) => items.map(messageRow)),
  );
}
