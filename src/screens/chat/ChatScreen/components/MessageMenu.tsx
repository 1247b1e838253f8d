import type {Message} from '@hitoase/contract/chat';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Photo} from '../../../../components/images/Photo';
import {LinkedText} from '../../../../components/LinkedText';
import {useSafetyItems} from '../../../../components/safety/useSafetyItems';
import {MenuSheet} from '../../../../components/sheets/MenuSheet';
import {Typography} from '../../../../components/Typography';
import type {SheetState} from '../../../../hooks/useSheet';

/** What a long press on someone else's message opens. Its text can be copied here. */
export function MessageMenu({
  held: {id, senderId, senderNickname: nickname, text, image},
  ...sheet
}: SheetState & {held: Message}): ReactNode {
  const {report, block} = useSafetyItems();
  const items = [
    report({kind: 'message', id}),
    block({id: senderId, nickname}),
  ];
  return (
    <MenuSheet
      {...sheet}
      title={nickname}
      items={items}
      footer={
        text ? (
          <View className="rounded-2xl bg-page px-3.5 py-2.5">
            <Typography selectable>
              <LinkedText text={text} />
            </Typography>
          </View>
        ) : null
      }>
      {image && (
        <Photo
          key={image.id}
          image={image}
          className="h-40 rounded-2xl bg-raised"
        />
      )}
    </MenuSheet>
  );
}
