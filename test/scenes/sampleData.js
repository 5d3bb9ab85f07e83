import logins from '../../dev/logins.json';
import { buildSingleChapterBook } from '../support/reader/bookContent.mjs';

export const LONG_TITLE =
  'Report of the Independent Commission of Inquiry into the Administration, Financing and Observation of Parliamentary and Municipal Elections, with Recommendations and Statistical Appendices';
export const ARABIC_TITLE = 'دليل الناخب إلى الانتخابات البرلمانية والمحلية';
export const THAI_TITLE = 'คู่มือผู้มีสิทธิเลือกตั้งสมาชิกสภาผู้แทนราษฎร';
export const LONG_EVENT_TITLE =
  'Intergovernmental conference on constituency boundaries, postal voting and the registration of citizens who live abroad';
export const LONG_CATEGORY_NAME =
  'Comparative constitutional law and electoral administration';

const TITLES = [
  {
    title: THAI_TITLE,
    author: 'สำนักงานการเลือกตั้ง',
    language: 'th',
    description: 'ผู้มีสิทธิเลือกตั้งทุกคนมีหนึ่งเสียงเท่ากัน '.repeat(4),
  },
  {
    title: ARABIC_TITLE,
    author: 'مكتب توعية الناخبين',
    language: 'ar',
    description: 'لكل ناخب صوت واحد، وتُفرز الأصوات علنًا. '.repeat(4),
  },
  {
    title: LONG_TITLE,
    author:
      'Independent Commission of Inquiry, Office of the Auditor General, Association of Returning Officers',
    language: 'en',
    description:
      'The commission heard evidence in every region and compared the results of four elections. '.repeat(
        30,
      ),
  },
];

/** Returns the dev seed's account with this label in dev/logins.json. */
export function getSeededAccount(label) {
  return logins.find(login => login.label === label);
}

/** Adds long, right-to-left and Thai text, and returns a reader who has it on loan. */
export async function addEdgeCaseText(library) {
  const account = await library.createReader({
    displayName: 'Secretary of the Association of First-Time Voters',
    email: 'association.of.first-time.voters.secretary@example.org',
  });
  const category = await library.createCategory({ name: LONG_CATEGORY_NAME });
  for (const fields of TITLES) {
    const { title, description, language } = fields;
    const body = `<div dir="auto"><h1>${title}</h1><p>${description}</p></div>`;
    await account.borrowTitle(
      await library.createTitle({
        ...fields,
        categoryId: category.id,
        levels: ['higher', 'nonformal'],
        file: {
          name: 'book.epub',
          bytes: buildSingleChapterBook(body, { language }),
        },
      }),
    );
  }
  await library.createEvent({
    title: LONG_EVENT_TITLE,
    venue: 'Conference centre of the National Election Commission, east wing',
    online: true,
    body: 'Join us in the hall or at https://example.org/conferences/constituency-boundaries.',
  });
  await library.createReward({
    name: 'Guided tour of the parliament building for a whole school class',
    cost: 20,
    stock: 12_000,
  });
  await library.grantPoints(account, 12_345);
  return account;
}
