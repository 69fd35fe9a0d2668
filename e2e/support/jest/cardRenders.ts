import type { ReactTestInstance } from 'react-test-renderer';
import { CaseCard } from '../../../src/components/cases/list/CaseCard';
import { Touchable } from '../../../src/components/ui';

/** Returns a function that lists the ids of the cases whose cards have rendered since this call. */
export function trackCardRenders(root: ReactTestInstance): () => string[] {
  const findCards = (): ReactTestInstance[] =>
    root.findAllByType(CaseCard.type);
  // Each render of a card creates a new props object for its child.
  const getChildProps = (card: ReactTestInstance): object =>
    card.findByType(Touchable).props;

  const initialProps = new Set(findCards().map(getChildProps));
  return () =>
    findCards()
      .filter(card => !initialProps.has(getChildProps(card)))
      .map(card => card.props.caseItem.id);
}
