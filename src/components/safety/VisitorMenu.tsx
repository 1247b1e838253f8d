import type {Person} from '@hitoase/contract/people';
import type {ReactNode} from 'react';
import {useGoBack} from '../../hooks/useGoBack';
import type {Reportable} from '../../store/safety';
import {MenuButton} from '../sheets/MenuButton';
import type {MenuItem} from '../sheets/MenuSheet';
import {useSafetyItems} from './useSafetyItems';

interface Props extends Reportable {
  title: string;
  host: Person | null;
  hostTeamId?: string | null;
  /** Offered before Report and Block. */
  first?: MenuItem[];
}

/** The More button of someone else's event or tournament. */
export function VisitorMenu({
  title,
  host,
  hostTeamId,
  first = [],
  ...reported
}: Props): ReactNode {
  const goBack = useGoBack();
  const {report, block} = useSafetyItems();
  const items = [
    ...first,
    report(reported),
    ...(hostTeamId ? [report({kind: 'team', id: hostTeamId})] : []),
    ...(host ? [block(host, goBack)] : []),
  ];
  return <MenuButton title={title} items={items} />;
}
