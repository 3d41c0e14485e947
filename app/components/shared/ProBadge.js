import { Badge } from './Badge';

export const ProBadge = () => <Badge title="Pro" ground="text" ink="page" />;
