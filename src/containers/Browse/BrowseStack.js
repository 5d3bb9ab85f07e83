import { createNativeStackNavigator } from '@react-navigation/native-stack';

import BrowseScreen from './BrowseScreen';
import CategoryScreen from './CategoryScreen';

const Stack = createNativeStackNavigator();

// The parameters are the screen's initial filters, so others need a new screen.
function getCategoryRouteId({ params }) {
  return JSON.stringify(params);
}

function BrowseStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Browse" component={BrowseScreen} />
      <Stack.Screen
        name="Category"
        component={CategoryScreen}
        getId={getCategoryRouteId}
      />
    </Stack.Navigator>
  );
}

export default BrowseStack;
