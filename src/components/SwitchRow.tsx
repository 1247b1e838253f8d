import {useState, type ReactNode} from 'react';
import {dotted} from '../../translations/formats';
import {useOnline} from '../store/connection';
import {ListRow} from './ListRow';
import {Toggle} from './Toggle';

interface Props {
  title: string;
  caption?: string;
  leading?: ReactNode;
  /** For screen readers, where the row's own words say too little. */
  label?: string;
  on: boolean;
  /** A change is being saved: the switch shows it already. */
  pending: boolean;
  onChange: (on: boolean) => void;
}

/** A setting that the server keeps. */
export function SwitchRow({
  label,
  on,
  pending,
  onChange,
  ...row
}: Props): ReactNode {
  const online = useOnline();
  const [wanted, setWanted] = useState(on);
  return (
    <ListRow
      {...row}
      control={
        <Toggle
          label={label ?? dotted(row.title, row.caption)}
          on={pending ? wanted : on}
          disabled={!online}
          onChange={next => {
            if (!pending) {
              setWanted(next);
              onChange(next);
            }
          }}
        />
      }
    />
  );
}
