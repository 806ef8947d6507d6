import { Body, Controller, Delete, Ip, Post } from '@nestjs/common';
import { Responds, RespondsNoContent } from '../http/responds.decorator.js';
import { Access, CurrentSession } from './access.decorators.js';
import {
  codeSentSchema,
  requestCodeSchema,
  signInSchema,
  verifyCodeSchema,
  type CodeSent,
  type RequestCodeRequest,
  type SignIn,
  type VerifyCodeRequest,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import type { Session } from './sessions.repository.js';

@Controller('auth')
export class AuthController {
  constructor(private readonly authService: AuthService) {}

  @Post('code')
  @Access('public')
  @Responds(codeSentSchema)
  requestCode(
    @Body({ schema: requestCodeSchema }) request: RequestCodeRequest,
    @Ip() ip: string,
  ): Promise<CodeSent> {
    return this.authService.requestCode(request, ip);
  }

  @Post('verify')
  @Access('public')
  @Responds(signInSchema)
  verifyCode(
    @Body({ schema: verifyCodeSchema }) request: VerifyCodeRequest,
    @Ip() ip: string,
  ): Promise<SignIn> {
    return this.authService.verifyCode(request, ip);
  }

  @Delete('session')
  @RespondsNoContent()
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.authService.signOut(session);
  }
}
