import type { Page } from 'playwright-core';

import de from '@/shared/i18n/locales/de.json';
import es from '@/shared/i18n/locales/es.json';
import fr from '@/shared/i18n/locales/fr.json';
import ru from '@/shared/i18n/locales/ru.json';

import { openTab, pressButton } from '../page-actions';
import { getRow, swipeRow } from '../row-actions';
import type { Scenario } from './scenario';

type Step = (page: Page) => Promise<void>;

const IMPORT_LIST = `Service,Cost,Billing,Next payment,Owner
Notion,€119.88,Annual,2027-03-14,Sam
Bike insurance,€21.50,Quarterly,,Robin
Veggie box,about 30,Monthly,2027-01-19,`;

function createTabStep(name: string): Step {
  return (page) => openTab(page, name);
}

function createPressStep(namePrefix: string): Step {
  return (page) => pressButton(page, new RegExp(`^${namePrefix}`));
}

function createPickStep(buttonName: string): Step {
  return async (page) => {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, buttonName);
    const file = { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(IMPORT_LIST) };
    await (await fileChooser).setFiles(file);
  };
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
    'cancel-sheet': [openDetail, (page) => pressButton(page, actions.cancel.label)],
    spending: [createTabStep(startup.tabs.spending)],
    calendar: [createPressStep(dashboard.calendar)],
    settings: [openSettings],
    notifications: [openSettings, createPressStep(reminders.title)],
    backup: [openSettings, createPressStep(settings.backup)],
    import: [openSettings, createPressStep(settings.importList), createPickStep(importing.choose)],
  };

  return Object.entries(stepsByName).map(([name, steps]) => ({
    name: `${locale}-${name}`,
    locale,
    options: { permission: 'granted', ...(name !== 'empty' && { sample: 'dozen' }) },
    isMain: true,
    prepare: async (page) => {
      for (const step of steps) await step(page);
    },
  }));
}

export const scenarios: Scenario[] = [
  ...createScenarios('de-DE', de),
  ...createScenarios('ru-RU', ru),
  ...[...createScenarios('es-ES', es), ...createScenarios('fr-FR', fr)].filter(({ name }) =>
    /-(dashboard|detail|settings)$/.test(name),
  ),
];
