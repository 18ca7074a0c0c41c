export { NotFoundScreen as default } from '@/core/errors/not-found-screen';
