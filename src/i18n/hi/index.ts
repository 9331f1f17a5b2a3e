import type { en } from '../en';
import type { Translation } from '../translation';
import { alarms } from './alarms';
import { appLock } from './appLock';
import { battery } from './battery';
import { common } from './common';
import { courses } from './courses';
import { credential } from './credential';
import { events } from './events';
import { hardware } from './hardware';
import { home } from './home';
import { intruders } from './intruders';
import { links } from './links';
import { onboarding } from './onboarding';
import { permissions } from './permissions';
import { protection } from './protection';
import { scan } from './scan';
import { settings } from './settings';
import { shell } from './shell';
import { sms } from './sms';
import { spam } from './spam';
import { vault } from './vault';

// Hindi's plural category `one` includes 0, so an `_one` string never spells out the number.
export const hi: Translation<typeof en> = {
  alarms,
  common,
  credential,
  events,
  home,
  onboarding,
  permissions,
  settings,
  shell,
  intruders,
  sms,
  vault,
  scan,
  appLock,
  hardware,
  links,
  spam,
  battery,
  courses,
  protection,
};
