import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {SectionHeader} from '../../../components/SectionHeader';

interface Props {
  title: string;
  children: ReactNode;
}

/** A card of rows under a heading; nothing at all without rows. */
export const RowGroup = ({title, children}: Props): ReactNode =>
  Children.count(children) > 0 && (
    <View>
      <SectionHeader title={title} />
      <Card rows>{children}</Card>
    </View>
  );
