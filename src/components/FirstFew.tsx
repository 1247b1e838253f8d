import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from './ActionButton';

interface Props {
  count: number;
  children: ReactNode[];
}

/** Keeps the rest of its rows behind a button, so that what follows stays in reach. */
export function FirstFew({count, children}: Props): ReactNode {
  const {t} = useTranslation();
  const [asked, setAsked] = useState(false);
  const [lengthAtFirst] = useState(children.length);
  // A row that was just added must not land out of sight.
  const shown = asked || children.length > lengthAtFirst ? Infinity : count;
  return (
    <>
      {children.slice(0, shown)}
      {children.length > shown && (
        <ActionButton
          variant="text"
          compact
          label={t('actions.showMore')}
          onPress={() => setAsked(true)}
        />
      )}
    </>
  );
}
