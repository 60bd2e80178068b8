import { useState } from 'react';
import Sheet from '../Sheet';
import OptionList, { isLong } from './OptionList';
import SelectBox from './SelectBox';

/** `options` are `{value, label, hint?}`. `noneLabel` adds a first option whose value is null. */
export default function Select({ options, noneLabel, value, onChange, ...box }) {
  const [isOpen, setOpen] = useState(false);
  const all = noneLabel ? [{ value: null, label: noneLabel }, ...options] : options;
  const isChosen = (option) => option === (value ?? null);

  function choose(option) {
    setOpen(false);
    onChange(option);
  }

  return (
    <>
      <SelectBox
        text={all.find((option) => isChosen(option.value))?.label}
        isOpen={isOpen}
        onPress={() => setOpen(true)}
        {...box}
      />
      <Sheet open={isOpen} title={box.label} width="narrow" scroll={!isLong(all)} onClose={() => setOpen(false)}>
        <OptionList role="radio" options={all} isChosen={isChosen} onChoose={choose} />
      </Sheet>
    </>
  );
}
