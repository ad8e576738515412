import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DiscardSheet } from '@/features/discard-guard/discard-sheet';
import { useDiscardGuard } from '@/features/discard-guard/use-discard-guard';
import { useImportDraft } from '@/features/import/use-import-draft';
import type { ImportFile } from '@/features/import/use-import-file';
import { useImportWrite } from '@/features/import/use-import-write';

import { ColumnRow } from './column-row';
import { MissingDateSheets, type DateSheetState } from './missing-date-sheets';
import { PreviewFooter } from './preview-footer';
import { findUnresolvedItemIndex, listPreviewItems, type PreviewItem } from './preview-items';
import { PreviewSectionHeader } from './preview-section-header';
import { PreviewSummary } from './preview-summary';
import { QuestionCard } from './question-card';
import { CompleteRow, DuplicateRow, UndatedRow } from './record-rows';
import { RejectedRowCard } from './rejected-row-card';

interface ImportPreviewProps {
  file: ImportFile;
  onImported: (addedCount: number) => void;
}

export function ImportPreview({ file, onImported }: ImportPreviewProps): ReactElement {
  const draft = useImportDraft(file);
  const { result, plan } = draft;
  const { writeRecords, progress } = useImportWrite(onImported);
  const { sheetProps } = useDiscardGuard(draft.isDirty && progress === null);
  const [showsColumns, setShowsColumns] = useState(result.missingFields.length > 0);
  const [dateSheet, setDateSheet] = useState<DateSheetState>({ openSheet: null, record: null });
  const listRef = useRef<FlashListRef<PreviewItem>>(null);
  const items = listPreviewItems(result, plan, showsColumns);
  const unresolvedItemIndex = findUnresolvedItemIndex(items, draft);

  function showUnresolvedItem(): void {
    void listRef.current?.scrollToIndex({
      index: unresolvedItemIndex,
      viewPosition: 0.2,
      animated: true,
    });
    const item = items[unresolvedItemIndex];
    if (item?.type === 'undated') setDateSheet({ openSheet: 'calendar', record: item.record });
  }

  function renderContent(item: PreviewItem): ReactElement {
    switch (item.type) {
      case 'header':
        return (
          <PreviewSectionHeader
            section={item.id}
            count={item.count}
            draft={draft}
            onSetAllDates={() => setDateSheet({ openSheet: 'allRows', record: null })}
          />
        );
      case 'column':
        return (
          <ColumnRow
            column={item.column}
            columnIndex={item.columnIndex}
            onAssign={draft.assignColumn}
          />
        );
      case 'question':
        return (
          <QuestionCard
            question={item.question}
            answers={draft.answers}
            onAnswer={draft.answerQuestion}
          />
        );
      case 'undated':
        return (
          <UndatedRow
            record={item.record}
            isSkipped={draft.skipsUndatedRows}
            onPress={() => setDateSheet({ openSheet: 'calendar', record: item.record })}
          />
        );
      case 'rejected':
        return <RejectedRowCard row={item.row} />;
      case 'duplicate':
        return <DuplicateRow entry={item.entry} onChange={draft.setDuplicatesIncluded} />;
      case 'complete':
        return <CompleteRow record={item.record} />;
    }
  }

  return (
    <>
      <View className={progress === null ? 'flex-1' : 'pointer-events-none flex-1 opacity-50'}>
        <FlashList
          ref={listRef}
          // A dropdown's list is a descendant, and its first tap would only close the keyboard.
          keyboardShouldPersistTaps="handled"
          data={items}
          keyExtractor={({ type, id }) => `${type} ${id}`}
          getItemType={({ type }) => type}
          // Opening the columns inserts rows, and the summary above them must stay in view.
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <View className="px-gutter pb-2">{renderContent(item)}</View>}
          ListHeaderComponent={
            <PreviewSummary
              result={result}
              plan={plan}
              showsColumns={showsColumns}
              onToggleColumns={() => setShowsColumns(!showsColumns)}
            />
          }
          ListFooterComponent={<View className="h-3" />}
        />
      </View>
      <PreviewFooter
        draft={draft}
        progress={progress}
        onShowUnresolvedItem={unresolvedItemIndex === -1 ? undefined : showUnresolvedItem}
        onImport={() => writeRecords(plan.addedRecords)}
      />
      <MissingDateSheets draft={draft} state={dateSheet} onChange={setDateSheet} />
      <DiscardSheet {...sheetProps} />
    </>
  );
}
