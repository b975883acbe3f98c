import { SignInScreen } from '../../entry/SignInScreen';
import { SignUpScreen } from '../../entry/SignUpScreen';
import { LinkMemberScreen } from './LinkMemberScreen';

export const accountRoutes = { LinkMember: LinkMemberScreen };
export const signInRoutes = { SignIn: SignInScreen, SignUp: SignUpScreen };
