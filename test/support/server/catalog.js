import { addDays, addHours } from 'date-fns';

import { buildSampleEpub, buildSamplePdf } from '../sampleBooks';

/** Creates the helpers that add rows through the librarian's routes. */
export function createCatalogHelpers({ getAdminClient, getNow }) {
  let defaultCategory = null;
  let titleCount = 0;

  async function sendRequest(method, url, data, options) {
    const client = await getAdminClient();
    const response = await client.request({ method, url, data, ...options });
    return response.data;
  }

  function createCategory(fields) {
    return sendRequest('post', '/admin/categories', {
      name: 'Election law',
      ...fields,
    });
  }

  async function getDefaultCategoryId() {
    defaultCategory ??= createCategory({ name: 'Democracy basics' });
    return (await defaultCategory).id;
  }

  function uploadTitleFile({ id }, { name, bytes }) {
    return sendRequest('post', `/admin/titles/${id}/file`, new Blob([bytes]), {
      params: { filename: name },
      headers: { 'Content-Type': 'application/octet-stream' },
    });
  }

  async function createTitle({
    title = `Sample Book ${++titleCount}`,
    format = 'epub3',
    file = format === 'pdf'
      ? buildSamplePdf({ title })
      : buildSampleEpub({ title }),
    ...fields
  } = {}) {
    const { id } = await sendRequest('post', '/admin/titles', { title });
    await uploadTitleFile({ id }, file);
    return sendRequest('patch', `/admin/titles/${id}`, {
      categoryId: fields.categoryId ?? (await getDefaultCategoryId()),
      levels: ['basic'],
      copiesTotal: 1,
      active: true,
      ...fields,
    });
  }

  function publishEvent(event) {
    return sendRequest('post', `/admin/events/${event.id}/publish`);
  }

  async function createEvent({ isPublished = true, ...fields } = {}) {
    const startsAt = fields.startsAt ?? addDays(getNow(), 7);
    const event = await sendRequest('post', '/admin/events', {
      title: 'Open Day at the Count',
      body: 'See how ballots are sorted and counted.',
      startsAt,
      endsAt: addHours(startsAt, 2),
      venue: 'City Hall',
      online: false,
      ...fields,
    });
    return isPublished ? publishEvent(event) : event;
  }

  function createReward(fields) {
    return sendRequest('post', '/admin/rewards', {
      name: 'Tote bag',
      description: 'A cotton bag with the library logo.',
      cost: 50,
      stock: 10,
      active: true,
      ...fields,
    });
  }

  return {
    createCategory,
    createEvent,
    createReward,
    createTitle,
    publishEvent,
    uploadTitleFile,
  };
}
