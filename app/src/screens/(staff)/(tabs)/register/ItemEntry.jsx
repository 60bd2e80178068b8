import { normaliseCode } from '@pos/domain/codes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../../components';
import { ScanBar, useScans } from '../../../../scanning';
import { client } from '../../../../stores';
import SearchResults from './SearchResults';
import styles from './styles';

const isNumber = (text) => /^\d+$/.test(normaliseCode(text));
const couldBeCode = (text) => /^[!-~]*\d[!-~]*$/.test(normaliseCode(text));

/** The reader, the camera and the code-or-name field. While there is text, its matches take the place of the cart. */
export default function ItemEntry({ onCode, onProduct, onPay, children }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = text.trim();

  const clearing = (ring) => (item) => {
    setText('');
    // Not awaited: a burst of scans must all be in line before a press of Pay is.
    ring(item);
  };
  const ringCode = clearing(onCode);
  const ringProduct = clearing(onProduct);
  useScans(ringCode);

  /** A name that several products share, or none, stays on screen with its matches. */
  async function submit(typed) {
    if (!typed) return onPay();
    if (isNumber(typed) || (await client.catalogue.identify(typed)).product) return ringCode(typed);
    const matches = await client.catalogue.search(typed, 2);
    if (matches.length === 1) return ringProduct(matches[0]);
    if (matches.length === 0 && couldBeCode(typed)) return ringCode(typed);
  }

  return (
    <>
      <ScanBar value={text} onChange={setText} onSubmit={submit} />
      {Boolean(query) && (
        <SearchResults
          query={query}
          onPick={ringProduct}
          asCode={couldBeCode(query) ? { label: t('register.useAsCode'), onPress: () => ringCode(query) } : undefined}
        />
      )}
      <Column grow style={query && styles.hidden}>
        {children}
      </Column>
    </>
  );
}
