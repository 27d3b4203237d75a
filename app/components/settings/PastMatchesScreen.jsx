import PeoplePage from './PeoplePage';
import { usePastMatches } from '../../caching/safety';

export default function PastMatchesScreen({ navigation }) {
  return (
    <PeoplePage
      page="pastMatches"
      icon="time-outline"
      query={usePastMatches()}
      dateField="endedAt"
      onAction={(person) => navigation.navigate('Report', person)}
    />
  );
}
