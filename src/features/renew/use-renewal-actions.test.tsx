import { act, renderHook, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { Subscription } from '@/domain/subscription';
import { AppContext } from '@/stores/app-context';
import { createAppContext } from '@/stores/app-lifecycle';
import { flushAsyncWork, pressButton } from '@test/app/controls';
import { createTestServices } from '@test/app/render-app';
import { TestUiProviders } from '@test/app/render-ui';
import { buildSubscription } from '@test/builders/subscription-builder';

import { useRenewalActions } from './use-renewal-actions';

const subscription = buildSubscription();

async function renderActions(subscriptions: Subscription[]) {
  const context = createAppContext(createTestServices({ subscriptions }));
  const { getState } = context.dataStore;
  await getState().load();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppContext value={context}>
      <TestUiProviders>{children}</TestUiProviders>
    </AppContext>
  );
  const { result } = await renderHook(useRenewalActions, { wrapper });

  async function runAction(callAction: (actions: typeof result.current) => void) {
    await act(() => callAction(result.current));
    await flushAsyncWork();
  }
  async function saveRecord(record: Subscription) {
    await act(() => getState().commit(() => ({ savedSubscriptions: [record] })));
  }
  return { runAction, saveRecord, getState };
}

describe('useRenewalActions', () => {
  it('does not renew a record that changed since it was shown', async () => {
    const { runAction, saveRecord, getState } = await renderActions([subscription]);
    const edited = { ...subscription, nextRenewal: '2027-01-20' };
    await saveRecord(edited);

    await runAction(({ runPrimaryAction }) => runPrimaryAction(subscription, 'renew'));

    expect(getState().subscriptions).toEqual([edited]);
  });

  it('counts only the records that caught up', async () => {
    const overdue = ['2026-10-20', '2027-01-02'].map((nextRenewal) =>
      buildSubscription({ nextRenewal }),
    );
    const subscriptions = [...overdue, buildSubscription({ trialEnd: '2027-01-02' })];
    const { runAction } = await renderActions(subscriptions);

    await runAction(({ catchUpRecords }) => catchUpRecords(subscriptions));

    expect(screen.getByRole('alert')).toHaveTextContent('2 subscriptions caught up');
  });

  it('restores every record and its payments with one Undo', async () => {
    const subscriptions = ['2026-10-20', '2027-01-02'].map((nextRenewal) =>
      buildSubscription({ nextRenewal }),
    );
    const { runAction, getState } = await renderActions(subscriptions);
    await runAction(({ catchUpRecords }) => catchUpRecords(subscriptions));

    await pressButton('Undo');

    expect(getState().subscriptions).toEqual(subscriptions);
  });

  it('does not undo over a later change', async () => {
    const { runAction, saveRecord, getState } = await renderActions([subscription]);
    await runAction(({ runPrimaryAction }) => runPrimaryAction(subscription, 'renew'));
    await saveRecord({ ...subscription, name: 'Renamed' });

    await pressButton('Undo');

    expect(getState().subscriptions).toMatchObject([{ name: 'Renamed' }]);
  });

  it('says when a later change prevents Undo', async () => {
    const { runAction, saveRecord } = await renderActions([subscription]);
    await runAction(({ runPrimaryAction }) => runPrimaryAction(subscription, 'renew'));
    await saveRecord({ ...subscription, name: 'Renamed' });

    await pressButton('Undo');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not undo/);
  });

  it('does not bring back erased data', async () => {
    const { runAction, getState } = await renderActions([subscription]);
    await runAction(({ runPrimaryAction }) => runPrimaryAction(subscription, 'renew'));
    await act(() => getState().replaceAll());

    await pressButton('Undo');

    expect(getState().subscriptions).toEqual([]);
  });
});
