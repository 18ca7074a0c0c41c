import { network } from '@tests/support/network';
import { renderApp } from '@tests/support/render-app';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

const FAULTY_TEXT =
  /^\s*$|undefined|\bnull\b|NaN|\b(HUB|9[14]0G)\w+|\b(BookH|RPL|RLY|FBdg|LoCon)\b|(Underground|Rail|DLR) Station/;

it('renders every station without blank text, "undefined" or a raw code', async () => {
  await renderApp('/stations/HUBKGX');

  const faults = network.stations.flatMap((station) => {
    act(() => router.setParams({ stationId: station.id }));
    const texts = screen
      .UNSAFE_getAllByType(Text)
      .map(({ props }) => [props.children].flat().join(''));
    return [
      ...texts.filter((text) => FAULTY_TEXT.test(text)),
      ...(texts.includes(station.name) ? [] : ['No heading']),
    ].map((text) => `${station.name}: "${text}"`);
  });

  expect(faults).toEqual([]);
});
