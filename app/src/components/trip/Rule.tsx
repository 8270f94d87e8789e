import { View } from 'react-native';

export const Rule = () => <View className="border-t-card border-divider" />;
