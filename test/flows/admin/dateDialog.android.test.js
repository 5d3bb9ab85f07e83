import { fireEvent, screen } from '@testing-library/react-native';

import { renderAdmin } from '../../support/adminActions';
import { pressButton } from '../../support/appActions';
import { createLibrary } from '../../support/createLibrary';

async function renderTimeDialog() {
  const device = await renderAdmin({
    library: await createLibrary(),
    section: 'Events',
  });
  await pressButton('Add event');
  await pressButton(/^Start time/);
  return { device, picker: await screen.findByTestId('date-time-picker') };
}

describe('date dialog', () => {
  it.each(['valueChange', 'dismiss'])('unmounts after %s', async eventName => {
    const { picker } = await renderTimeDialog();

    fireEvent(picker, eventName, { nativeEvent: {} }, new Date());

    expect(screen.queryByTestId('date-time-picker')).not.toBeOnTheScreen();
  });

  it('keeps its callbacks, and so its selection, when the form renders again', async () => {
    const { device, picker } = await renderTimeDialog();
    const { onValueChange, onDismiss } = picker.props;

    device.setState({ isConnected: false });

    await screen.findByText('Changes need a connection');
    expect(picker.props).toMatchObject({ onValueChange, onDismiss });
  });
});
