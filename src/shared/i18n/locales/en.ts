import { actions } from './en/actions';
import { backup } from './en/backup';
import { calendar } from './en/calendar';
import { common } from './en/common';
import { dashboard } from './en/dashboard';
import { detail } from './en/detail';
import { form } from './en/form';
import { importing } from './en/importing';
import { list } from './en/list';
import { notifications } from './en/notifications';
import { reminders } from './en/reminders';
import { settings } from './en/settings';
import { spending } from './en/spending';
import { startup } from './en/startup';
import { ui } from './en/ui';

export const en = {
  actions,
  backup,
  calendar,
  common,
  dashboard,
  detail,
  form,
  importing,
  list,
  notifications,
  reminders,
  settings,
  spending,
  startup,
  ui,
};
