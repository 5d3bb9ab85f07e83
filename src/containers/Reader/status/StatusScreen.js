import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';

/** The frame of every state in which the Reader shows no page. */
function StatusScreen({ children }) {
  return (
    <Screen>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

export default StatusScreen;
