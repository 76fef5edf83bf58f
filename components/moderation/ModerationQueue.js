import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import useIsTablet from '../../hooks/layout/useIsTablet';
import { SplitView } from '../layout';
import { DiscardDialog } from '../ui';
import QueueList from './QueueList';

/**
 * A QueueList of `renderCard(item, { isSelected, onPress })`. A tablet shows
 * `renderDetail(item, onEdit)` beside it, and a phone calls `onOpen(itemId)` instead. The detail
 * calls `onEdit` on its first change, so that neither another selection nor a rotation discards it.
 */
export default function ModerationQueue({ query, renderCard, renderDetail, onOpen, ...listProps }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const isTablet = useIsTablet();
  const [editedId, setEditedId] = useState(null);
  const [blockedId, setBlockedId] = useState(null);
  const selectedItem = query.items.find(({ id }) => id === params?.selectedId) ?? query.items[0];
  const selectedId = selectedItem?.id;
  const hasEdits = editedId === selectedId;
  const markAsEdited = useCallback(() => setEditedId(selectedId), [selectedId]);

  function selectItem(itemId) {
    setEditedId(null);
    setBlockedId(null);
    navigation.setParams({ selectedId: itemId });
  }

  function openItem(itemId) {
    if (!isTablet) onOpen(itemId);
    else if (!hasEdits) selectItem(itemId);
    else if (itemId !== selectedId) setBlockedId(itemId);
  }

  function renderItem({ item }) {
    const isSelected = isTablet && item.id === selectedId;
    return renderCard(item, { isSelected, onPress: () => openItem(item.id) });
  }

  const list = <QueueList query={query} renderItem={renderItem} {...listProps} />;
  if (!selectedItem) return list;
  return (
    <>
      <SplitView
        list={list}
        detail={renderDetail(selectedItem, markAsEdited)}
        keepsDetail={hasEdits}
      />
      {blockedId && (
        <DiscardDialog
          message="Your changes haven't been saved."
          onConfirm={() => selectItem(blockedId)}
          onCancel={() => setBlockedId(null)}
        />
      )}
    </>
  );
}
