import {clsx} from 'clsx';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {ScrollView, View} from 'react-native';
import type {SchemaForm} from '../../hooks/useSchemaForm';
import {RefusedFields} from './FieldFrame';

interface Props<Values extends FieldValues, Parsed> {
  form: SchemaForm<Values, Parsed>;
  /** For a form under a cover: without the gutter, the gaps and the bounce. */
  bare?: boolean;
  children: ReactNode;
}

const topOf = (field: View, content: View): Promise<number> =>
  new Promise(resolve =>
    field.measureLayout(content, (_, top) => resolve(top)),
  );

/** A form's scrolling part. A refused save brings its first marked field into view. */
export function FormBody<Values extends FieldValues, Parsed>({
  form: {control},
  bare,
  children,
}: Props<Values, Parsed>): ReactNode {
  const {submitCount} = useFormState({control});
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [refused] = useState(() => new Set<View>());

  useEffect(() => {
    const within = content.current;
    if (within && refused.size > 0) {
      void Promise.all([...refused].map(field => topOf(field, within))).then(
        tops =>
          scroller.current?.scrollTo({y: Math.min(...tops), animated: false}),
      );
    }
  }, [submitCount, refused]);

  return (
    <ScrollView
      ref={scroller}
      className="flex-1"
      bounces={!bare}
      keyboardShouldPersistTaps="handled">
      <View
        ref={content}
        collapsable={false}
        className={clsx(!bare && 'gap-3 px-5 pb-5')}>
        <RefusedFields value={refused}>{children}</RefusedFields>
      </View>
    </ScrollView>
  );
}
