import CategoryEditorScreen from './categories/CategoryEditorScreen';
import CategoryListScreen from './categories/CategoryListScreen';
import EventEditorScreen from './events/EventEditorScreen';
import EventListScreen from './events/EventListScreen';
import OverviewScreen from './overview/OverviewScreen';
import RedemptionListScreen from './redemptions/RedemptionListScreen';
import RewardEditorScreen from './rewards/RewardEditorScreen';
import RewardListScreen from './rewards/RewardListScreen';
import TitleEditorScreen from './titles/TitleEditorScreen';
import TitleListScreen from './titles/TitleListScreen';

export default {
  Admin: OverviewScreen,
  AdminTitles: TitleListScreen,
  AdminTitle: TitleEditorScreen,
  AdminCategories: CategoryListScreen,
  AdminCategory: CategoryEditorScreen,
  AdminEvents: EventListScreen,
  AdminEvent: EventEditorScreen,
  AdminRewards: RewardListScreen,
  AdminReward: RewardEditorScreen,
  AdminRedemptions: RedemptionListScreen,
};
