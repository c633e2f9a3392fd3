export const MEMBER_LOGIN = "member@example.com";
export const MODERATOR_LOGIN = "moderator@example.com";
