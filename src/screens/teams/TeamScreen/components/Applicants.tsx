import type {Applicant} from '@hitoase/contract/recruiting';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../../components/ActionButton';
import {Card} from '../../../../components/Card';
import {IconButton} from '../../../../components/IconButton';
import {PersonRow} from '../../../../components/PersonRow';
import {SectionHeader} from '../../../../components/SectionHeader';
import {Loaded} from '../../../../components/states/Loaded';
import {useOpenDirectChat} from '../../../../hooks/chat/useOpenDirectChat';
import {
  useAcceptRequest,
  useApplicants,
  useDeclineRequest,
} from '../../../../hooks/teams/useRecruitingTeams';
import {useOnline} from '../../../../store/connection';

function ApplicantCard({
  teamId,
  applicant,
}: {
  teamId: string;
  applicant: Applicant;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'recruiting'});
  const online = useOnline();
  const chat = useOpenDirectChat();
  const answers = {decline: useDeclineRequest(), accept: useAcceptRequest()};
  const {id: userId, nickname: name} = applicant;

  const answerButton = (answer: keyof typeof answers): ReactNode => (
    <ActionButton
      variant={answer === 'accept' ? 'fill' : 'outline'}
      compact
      needsNetwork
      className="flex-1"
      label={t(`${answer}.action`)}
      pending={answers[answer].pending}
      onPress={() =>
        answers[answer].confirmThenRun(
          {
            title: t(`${answer}.title`, {name}),
            message: t(`${answer}.message`),
            action: t(`${answer}.action`),
            destructive: answer === 'decline',
          },
          {id: teamId, userId},
        )
      }
    />
  );

  return (
    <Card rows>
      <PersonRow
        person={applicant}
        control={
          <IconButton
            variant="page"
            icon={Message}
            label={t('message', {name})}
            disabled={!online || chat.pending}
            onPress={() => chat.run({teamId, userId})}
          />
        }
      />
      <View className="flex-row gap-2 py-2">
        {answerButton('decline')}
        {answerButton('accept')}
      </View>
    </Card>
  );
}

/** For the owner: those who have asked to join, if there are any. */
export function Applicants({teamId}: {teamId: string}): ReactNode {
  const {t} = useTranslation();
  const query = useApplicants(teamId);
  return (
    <Loaded compact query={query} skeleton={null}>
      {applicants =>
        applicants.length > 0 && (
          <View>
            <SectionHeader title={t('recruiting.requests')} />
            <View className="gap-2">
              {applicants.map(applicant => (
                <ApplicantCard
                  key={applicant.id}
                  teamId={teamId}
                  applicant={applicant}
                />
              ))}
              {query.hasNextPage && (
                <ActionButton
                  variant="text"
                  compact
                  label={t('actions.showMore')}
                  onPress={() => void query.fetchNextPage()}
                />
              )}
            </View>
          </View>
        )
      }
    </Loaded>
  );
}
