import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from '@/components/ui/virtual-list';
import { waitUntilIdle } from '@/test/render-app';

const createList = (data) => (
  <VirtualList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores the layout event of a row that has since been removed', async () => {
  jest.useFakeTimers();
  render(createList(['first', 'second']));
  await waitUntilIdle();
  const onLayout = findLayoutHandler(screen.getByText('second'));

  screen.rerender(createList(['first']));
  await waitUntilIdle();

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});
