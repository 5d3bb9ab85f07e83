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

/** Emits a push about the account's first hold, loan or event, so that a tap opens a real row. */
export async function emitFakePush({ state, controls }, type) {
  const { path, rowName, selectFields } = PUSH_SOURCES[type];
  const { pushAccessToken } = state.get();
  if (!pushAccessToken) {
    throw new Error(
      'The app receives pushes only while signed in, online and in the foreground.',
    );
  }
  const { data } = await axios.get(`/api${path}`, {
    headers: { Authorization: `Bearer ${pushAccessToken}` },
  });
  const [row] = data.items;
  if (!row) {
    throw new Error(`This account has no ${rowName} for the push to refer to.`);
  }
  controls.emitPush({ type, refId: row.id, ...selectFields(row) });
}
