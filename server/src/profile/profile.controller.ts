import { Body, Controller, Get, Put } from '@nestjs/common';
import { CurrentUserId } from '../auth/access.decorators.js';
import { Responds } from '../http/responds.decorator.js';
import {
  profileSchema,
  updateProfileSchema,
  type Profile,
  type UpdateProfileRequest,
} from './profile.schemas.js';
import { ProfileService } from './profile.service.js';

@Controller('profile')
export class ProfileController {
  constructor(private readonly profileService: ProfileService) {}

  @Get()
  @Responds(profileSchema)
  getProfile(@CurrentUserId() userId: string): Promise<Profile> {
    return this.profileService.getProfile(userId);
  }

  @Put()
  @Responds(profileSchema)
  updateProfile(
    @CurrentUserId() userId: string,
    @Body({ schema: updateProfileSchema }) request: UpdateProfileRequest,
  ): Promise<Profile> {
    return this.profileService.updateProfile(userId, request);
  }
}
