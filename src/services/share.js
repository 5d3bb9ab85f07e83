import { Share } from 'react-native';

async function shareText({ title, message }) {
  // Android reads title; iOS reads subject.
  await Share.share({ title, message }, { subject: title });
}

export const share = { shareText };
