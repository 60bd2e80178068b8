import { useLocalSearchParams } from 'expo-router';
import Board from '../../../features/board/Board';

export default function StoreBoard() {
  return <Board storeId={useLocalSearchParams().id} />;
}
