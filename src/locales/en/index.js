import admin from './admin.json';
import auth from './auth.json';
import book from './book.json';
import browse from './browse.json';
import common from './common.json';
import errors from './errors.json';
import events from './events.json';
import help from './help.json';
import home from './home.json';
import lending from './lending.json';
import notifications from './notifications.json';
import profile from './profile.json';
import reader from './reader.json';
import rewards from './rewards.json';
import settings from './settings.json';
import shelf from './shelf.json';

export default {
  admin,
  auth,
  book,
  browse,
  common,
  errors,
  events,
  help,
  home,
  lending,
  notifications,
  profile,
  reader,
  rewards,
  settings,
  shelf,
};
