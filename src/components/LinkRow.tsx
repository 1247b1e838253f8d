import type {ReactNode} from 'react';
import {Icon, type Glyph} from './Icon';
import {ListRow} from './ListRow';
import {Typography, type Tone} from './Typography';

interface Props {
  icon: Glyph;
  title: string;
  note?: string;
  tone?: Tone;
  onPress: () => void;
}

/** A row of a menu, which leads to a screen or a sheet. */
export const LinkRow = ({icon, note, ...row}: Props): ReactNode => (
  <ListRow
    {...row}
    leading={<Icon glyph={icon} tone={row.tone} size={22} />}
    note={
      <Typography variant="caption" tone="soft">
        {note}
      </Typography>
    }
  />
);
