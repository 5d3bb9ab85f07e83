import NotebookEntryScreen from '../Notebook/NotebookEntryScreen';
import NotebookScreen from '../Notebook/NotebookScreen';
import PointsHistoryScreen from '../Rewards/PointsHistoryScreen';
import RedemptionsScreen from '../Rewards/RedemptionsScreen';
import RewardsScreen from '../Rewards/RewardsScreen';
import DeleteAccountScreen from '../Settings/DeleteAccountScreen';
import HelpScreen from '../Settings/HelpScreen';
import SettingsScreen from '../Settings/SettingsScreen';
import EditProfileScreen from './EditProfileScreen';
import SavedTitlesScreen from './SavedTitlesScreen';

export default {
  EditProfile: EditProfileScreen,
  SavedTitles: SavedTitlesScreen,
  Notebook: NotebookScreen,
  NotebookEntry: NotebookEntryScreen,
  PointsHistory: PointsHistoryScreen,
  Rewards: RewardsScreen,
  Redemptions: RedemptionsScreen,
  Settings: SettingsScreen,
  Help: HelpScreen,
  DeleteAccount: DeleteAccountScreen,
};
