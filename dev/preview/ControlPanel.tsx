import type {ReactElement} from 'react';
import type {KeyValueStore} from '@interfaces/services';
import type {BillingOutcome} from '../fakes/fakeBilling';
import type {NetworkCondition} from '../fakes/fakeNetwork';
import type {ControllableServices} from '../fakes/fakeServices';

const NETWORK_LABELS: Record<NetworkCondition, string> = {
  online: 'Online',
  offline: 'Offline',
  unknown: 'Reachability unknown',
  unreachable: 'Server unreachable',
  slow: 'Slow',
  timeout: 'Timeout',
  notFound: 'Not found (404)',
  rateLimited: 'Rate limited (429)',
  serverError: 'Server error (502)',
};

const BILLING_LABELS: Record<BillingOutcome, string> = {
  success: 'Success',
  cancelled: 'Cancelled',
  refunded: 'Refunded',
  failed: 'Failed',
  pending: 'Pending',
  unreachable: 'Store unreachable',
};

interface RadioGroupProps<T extends string> {
  title: string;
  labels: Record<T, string>;
  initialValue: T;
  onChange(value: T): void;
}

function RadioGroup<T extends string>({
  title,
  labels,
  initialValue,
  onChange,
}: RadioGroupProps<T>): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {(Object.keys(labels) as T[]).map(value => (
        <label key={value}>
          <input
            type="radio"
            name={title}
            defaultChecked={value === initialValue}
            onChange={() => onChange(value)}
          />
          {labels[value]}
        </label>
      ))}
    </fieldset>
  );
}

async function clearStore(store: KeyValueStore): Promise<void> {
  const keys = await store.getAllKeys();
  await Promise.all(keys.map(key => store.removeItem(key)));
}

async function reinstallApp(services: ControllableServices): Promise<void> {
  await services.billing.simulateReinstall();
  await clearStore(services.userStore);
  await clearStore(services.cacheStore);
  window.parent.location.reload();
}

export function ControlPanel({
  services,
}: {
  services: ControllableServices;
}): ReactElement {
  return (
    <>
      <h1>Hindworth preview</h1>
      <RadioGroup
        title="Network"
        labels={NETWORK_LABELS}
        initialValue={window.previewOptions?.network ?? 'online'}
        onChange={services.network.setCondition}
      />
      <RadioGroup
        title="Billing"
        labels={BILLING_LABELS}
        initialValue={window.previewOptions?.billing ?? 'success'}
        onChange={services.billing.setOutcome}
      />
      <button onClick={() => reinstallApp(services)}>
        Erase data and reinstall
      </button>
    </>
  );
}
