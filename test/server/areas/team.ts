import type {
  MemberInvite,
  MemberResponse,
  MemberUpdate,
} from '../../../src/services/api/generated/endpoints.schemas';
import { createPage, type Routes, type StandInRequest } from '../routing';
import { createSession } from './session';

export function buildMember(fields: Partial<MemberResponse> = {}): MemberResponse {
  return {
    ...createSession('owner').member,
    status: 'active',
    createdAt: '2027-03-01T12:00:00Z',
    ...fields,
  };
}

export class TeamArea {
  members = [buildMember()];

  readonly routes: Routes = {
    'GET /members': () => createPage(this.members),
    'POST /members': ({ body }: StandInRequest<MemberInvite>) => {
      const member = buildMember({
        id: `member-${this.members.length + 1}`,
        name: '',
        status: 'invited',
        ...body,
      });
      this.members.push(member);
      return member;
    },
    'POST /members/:memberId/resend-invitation': ({ params }) => this.findMember(params.memberId),
    'PATCH /members/:memberId': ({ params, body }: StandInRequest<MemberUpdate>) =>
      Object.assign(this.findMember(params.memberId) ?? {}, body),
    'DELETE /members/:memberId': ({ params }) => {
      this.members = this.members.filter(member => member.id !== params.memberId);
    },
    'GET /partner/deletion': () => undefined,
    'POST /partner/deletion': () => undefined,
  };

  private findMember(memberId: string | undefined) {
    return this.members.find(member => member.id === memberId);
  }
}
