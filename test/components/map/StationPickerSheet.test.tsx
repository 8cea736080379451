import { screen } from '@testing-library/react-native';
import { StationPickerSheet } from '../../../src/components/map/StationPickerSheet';
import { buildNode } from '../../support/caveBuilders';
import { enterText, pressControl } from '../../support/renderApp';
import { renderInScreen } from '../../support/renderInScreen';

jest.useFakeTimers();

const nodes = Array.from({ length: 10_000 }, (_, index) =>
  buildNode(`id-${index + 1}`, { label: '', serialNumber: index + 1 }),
);

async function renderPicker() {
  const onSelect = jest.fn();
  await renderInScreen(
    <StationPickerSheet title="Start" nodes={nodes} onSelect={onSelect} onClose={jest.fn()} />,
  );
  return onSelect;
}

test('only the first rows of 10,000 stations are rendered', async () => {
  await renderPicker();
  expect(screen.getAllByText(/^Junction \d+$/).length).toBeLessThan(50);
});

test('a station far down the list is found by search and selected', async () => {
  const onSelect = await renderPicker();
  enterText('Search stations', '9876');
  await pressControl('Junction 9876');
  expect(onSelect).toHaveBeenCalledWith('id-9876');
});

test('a search without matches says so', async () => {
  await renderPicker();
  enterText('Search stations', 'sump');
  expect(screen.getByText(/No station matches “sump”/)).toBeTruthy();
});
