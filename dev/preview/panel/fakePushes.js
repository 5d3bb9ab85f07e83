import axios from 'axios';

const selectTitleFields = ({ title }) => ({
  titleId: title.id,
  subject: title.title,
});

const PUSH_SOURCES = {
  queue: { path: '/holds', rowName: 'hold', selectFields: selectTitleFields },
  due: {
    path: '/loans?state=active',
    rowName: 'loan',
    selectFields: selectTitleFields,
  },
  event: {
    path: '/events',
    rowName: 'event',
    selectFields: ({ title }) => ({ subject: title }),
  },
};

/** Reports an expired token as the server would, and waits until the app registers a new one. */
function renewAccessToken({ state, controls }) {
  return new Promise(resolve => {
    const unsubscribe = state.subscribeToKeys(
      ['pushAccessToken'],
      ({ pushAccessToken }) => {
        if (pushAccessToken) {
          unsubscribe();
          resolve();
        }
      },
    );
    controls.emitPushStatus('unauthorized');
  });
}

async function fetchFirstRow(device, path) {
  try {
    const { data } = await axios.get(`/api${path}`, {
      headers: {
        Authorization: `Bearer ${device.state.get().pushAccessToken}`,
      },
    });
    return data.items[0];
  } catch (error) {
    if (error.status !== 401) {
      throw error;
    }
    await renewAccessToken(device);
    device.controls.emitPushStatus('connected');
    return fetchFirstRow(device, path);
  }
}

/** Emits a push about the account's first hold, loan or event, so that a tap opens a real row. */
export async function emitFakePush(device, type) {
  const { path, rowName, selectFields } = PUSH_SOURCES[type];
  if (!device.state.get().pushAccessToken) {
    throw new Error(
      'The app receives pushes only while signed in, online and in the foreground.',
    );
  }
  const row = await fetchFirstRow(device, path);
  if (!row) {
    throw new Error(`This account has no ${rowName} for the push to refer to.`);
  }
  device.controls.emitPush({ type, refId: row.id, ...selectFields(row) });
}
