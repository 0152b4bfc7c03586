// A day's drinks. One that has just been added is scrolled into view, or it might be added again.
import { useEffect, useRef, useState } from 'react';
import { CardList } from '../ui/lists/CardList';
import { DrinkRow } from './DrinkRow';

const BATCH_MS = 100;

const reveal = (list, item) => list?.scrollToItem({ item, viewPosition: 0.5 });

export function DrinkList({ drinks, onEdit, ...rowProps }) {
  const list = useRef(null);
  const shown = useRef(drinks);
  const added = useRef(null);

  // One row at a time shows its Delete.
  const [swiped, setSwiped] = useState(null);
  const noteSwipe = (drink, isOpen) =>
    setSwiped((open) => (isOpen ? drink : open !== drink && open));

  function edit(drink) {
    if (drink === swiped) return;
    setSwiped(null);
    onEdit(drink);
  }

  useEffect(() => {
    const before = shown.current;
    shown.current = drinks;
    if (drinks.length <= before.length) return;
    added.current = drinks.find((drink, index) => drink !== before[index]);
    reveal(list.current, added.current);
  }, [drinks]);

  // The list has not measured that row yet, so it is brought near and asked again.
  function approach({ index, averageItemLength }) {
    list.current.scrollToOffset({ offset: index * averageItemLength });
    setTimeout(() => reveal(list.current, added.current), BATCH_MS);
  }

  return (
    <CardList
      ref={list}
      data={drinks}
      emptyText="No drinks on this day"
      renderRow={(drink) => (
        <DrinkRow
          {...rowProps}
          drink={drink}
          isSwiped={drink === swiped}
          onSwipe={noteSwipe}
          onEdit={edit}
        />
      )}
      onScrollToIndexFailed={approach}
    />
  );
}
