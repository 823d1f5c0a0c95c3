import { TeamList } from '@/components/presence/team-list';
import { useNavigate } from '@/hooks/use-navigate';

export const TeamScreen = () => <TeamList onBack={useNavigate().back} />;
