import Board from '../../../features/board/Board';

export default function WholeBoard() {
  return <Board />;
}
