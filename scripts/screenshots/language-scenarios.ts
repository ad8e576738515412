import de from '@/shared/i18n/locales/de.json';
import es from '@/shared/i18n/locales/es.json';
import fr from '@/shared/i18n/locales/fr.json';
import ru from '@/shared/i18n/locales/ru.json';

import { pickFile } from '../file-actions';
import { getRow, swipeRow } from '../row-actions';
import type { Scenario } from './scenario';
import { chainSteps, createTabStep, type Step } from './steps';

const IMPORT_LIST = `Service,Cost,Billing,Next payment,Owner
Notion,€119.88,Annual,2027-03-14,Sam
Bike insurance,€21.50,Quarterly,,Robin
Veggie box,about 30,Monthly,2027-01-19,`;

function createPressStep(namePrefix: string): Step {
  return new RegExp(`^${namePrefix}`);
}

function createScenarios(locale: string, strings: typeof de): Scenario[] {
  const { actions, common, dashboard, form, importing, reminders, settings, startup, ui } = strings;
  const openList = createTabStep(startup.tabs.subscriptions);
  const openSettings = createTabStep(startup.tabs.settings);
  const openForm = createPressStep(ui.addSubscription);
  const openDetail: Step = (page) => getRow(page, 'City Gym').first().click();
  const stepsByName: Record<string, Step[]> = {
    dashboard: [],
    empty: [],
    swipe: [openList, (page) => swipeRow(page, 'City Gym')],
    'form-errors': [openForm, createPressStep(common.save)],
    'form-details': [openForm, createPressStep(form.details.title)],
    detail: [openDetail],
    'cancel-sheet': [openDetail, actions.cancel.label],
    spending: [createTabStep(startup.tabs.spending)],
    calendar: [createPressStep(dashboard.calendar)],
    settings: [openSettings],
    notifications: [openSettings, createPressStep(reminders.title)],
    backup: [openSettings, createPressStep(settings.backup)],
    import: [
      openSettings,
      createPressStep(settings.importList),
      (page) => pickFile(page, IMPORT_LIST, importing.choose),
    ],
  };

  return Object.entries(stepsByName).map(([name, steps]) => ({
    name: `${locale}-${name}`,
    locale,
    options: { permission: 'granted', ...(name !== 'empty' && { sample: 'dozen' }) },
    isMain: true,
    prepare: chainSteps(...steps),
  }));
}

export const scenarios: Scenario[] = [
  ...createScenarios('de-DE', de),
  ...createScenarios('ru-RU', ru),
  ...[...createScenarios('es-ES', es), ...createScenarios('fr-FR', fr)].filter(({ name }) =>
    /-(dashboard|detail|settings)$/.test(name),
  ),
];
