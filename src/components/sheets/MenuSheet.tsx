import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Glyph} from '../Icon';
import {IconDisc} from '../IconDisc';
import {ListRow} from '../ListRow';
import {Sheet, type SheetProps} from './Sheet';

export interface MenuItem {
  label: string;
  caption?: string;
  icon: Glyph;
  destructive?: boolean;
  onPress: () => unknown;
}

interface Props extends SheetProps {
  items: MenuItem[];
  children?: ReactNode;
  /** Goes under the items, so that long content can't push them out of sight. */
  footer?: ReactNode;
}

export const MenuSheet = ({
  items,
  children,
  footer,
  ...sheet
}: Props): ReactNode => (
  <Sheet {...sheet}>
    {children}
    <View className="gap-1">
      {items.map(({label, caption, icon, destructive, onPress}) => (
        <ListRow
          key={label}
          title={label}
          caption={caption}
          tone={destructive ? 'error' : 'ink'}
          leading={
            <IconDisc icon={icon} tone={destructive ? 'error' : 'ink'} />
          }
          onPress={() => {
            sheet.onClose();
            onPress();
          }}
        />
      ))}
    </View>
    {footer}
  </Sheet>
);
