import {useState, type ReactElement} from 'react';
import {ListRow} from '@components/molecules/ListRow';
import {
  OptionList,
  type OptionListProps,
} from '@components/molecules/OptionList';
import {ModalSheet} from '@components/organisms/ModalSheet';

/** A setting whose options open in a sheet. */
export function SelectRow<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value> & {title: string}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(value: Value): void {
    onSelect(value);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        title={title}
        valueText={options.find(({value}) => value === selectedValue)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        <OptionList
          options={options}
          selectedValue={selectedValue}
          onSelect={handleSelect}
        />
      </ModalSheet>
    </>
  );
}
