export { MemberScreen as default } from "@/components/member/MemberScreen";
