import {ABOUT_MAX} from '@hitoase/contract/teams';
import type {ReactNode} from 'react';
import {
  useWatch,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRegionOptions} from '../../../components/form/options';
import {SelectField} from '../../../components/form/SelectField';
import {SwitchField} from '../../../components/form/SwitchField';
import {TextField} from '../../../components/form/TextField';

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
}

/** For a form with a team's `recruiting`, `region` and `about`. */
export function RecruitingFields<Values extends FieldValues, Parsed>({
  control,
}: Props<Values, Parsed>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'recruiting'});
  const regions = useRegionOptions();
  const field = (
    name: 'recruiting' | 'region' | 'about',
  ): Props<Values, Parsed> & {name: Path<Values>} => ({
    control,
    name: name as Path<Values>,
  });
  const recruiting = Boolean(useWatch(field('recruiting')));
  return (
    <>
      <SwitchField
        {...field('recruiting')}
        label={t('switch')}
        hint={t('switchHint')}
      />
      {recruiting && (
        <>
          <SelectField
            {...field('region')}
            label={t('region')}
            options={regions}
          />
          <TextField
            {...field('about')}
            label={t('about')}
            placeholder={t('aboutExample')}
            max={ABOUT_MAX}
            multiline
            optional
          />
        </>
      )}
    </>
  );
}
