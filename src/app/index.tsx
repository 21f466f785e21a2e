import { Text } from 'react-native';

export default function Index() {
  return <Text>Pdf Note Taking</Text>;
}
