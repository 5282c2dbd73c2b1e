import {loadRecentAssetStore} from '@context/stores/recentAssetStore';
import {createMemoryStore} from '../../../dev/fakes/memoryStore';
import {flushPromises} from '../../support/promises';
import {buildAsset} from '../../support/domainBuilders';

test('recent assets keep their order after a restart', async () => {
  const userStore = createMemoryStore();
  const {recordAssetUse} = (await loadRecentAssetStore(userStore)).getState();
  recordAssetUse(buildAsset('KO'));
  recordAssetUse(buildAsset('SPY'));
  await flushPromises();

  const store = await loadRecentAssetStore(userStore);

  expect(store.getState().recentAssets).toMatchObject([
    {symbol: 'SPY'},
    {symbol: 'KO'},
  ]);
});

test('an asset is recorded in memory when storage rejects it', async () => {
  const userStore = createMemoryStore();
  const store = await loadRecentAssetStore(userStore);
  userStore.setFailures({writes: true});

  store.getState().recordAssetUse(buildAsset('KO'));
  await flushPromises();

  expect(store.getState().recentAssets).toMatchObject([{symbol: 'KO'}]);
});
