- id: d-6000
  level: B1
  topic: Technology
  title: One password for everything
  voices: { Dale: male, Shreya: female }
  sentences:
    - id: s-6000-00
      speaker: Shreya
      english: Did you just type your dog's name as your password?
      korean: 방금 비밀번호로 강아지 이름 친 거야?
    - id: s-6000-01
      speaker: Dale
      english: Yes, I've been using it for everything since college.
      korean: 응, 대학 때부터 모든 곳에 그걸 써 왔어.
    - id: s-6000-02
      speaker: Shreya
      english: So if one site gets hacked, they can get into all your accounts.
      korean: 그럼 사이트 하나만 해킹당해도 네 계정에 전부 들어갈 수 있잖아.
      notes:
        - phrase: gets hacked
          meaning: 해킹당하다
          explanation: 좋지 않은 일을 '당하다'는 대화에서 get과 과거분사로 자주 말해요.
    - id: s-6000-03
      speaker: Dale
      english: I know, but I can't keep track of fifty different passwords.
      korean: 알지만 비밀번호 쉰 개를 다 기억하고 관리할 수는 없어.
      notes:
        - phrase: keep track of
          meaning: 빠짐없이 파악하고 있다
          explanation: 수가 많거나 계속 바뀌는 것에 써요. 놓치는 것은 lose track of예요.
    - id: s-6000-04
      speaker: Shreya
      english: You don't have to, if you use a password manager.
      korean: 비밀번호 관리 앱을 쓰면 그럴 필요 없어.
    - id: s-6000-05
      speaker: Shreya
      english: It comes up with strong ones and fills them in for you.
      korean: 안전한 비밀번호를 만들어서 대신 입력까지 해 줘.
      notes:
        - phrase: fills them in
          meaning: 칸을 채워 넣다
          explanation: 빈칸 하나하나를 채울 때는 fill in, 서류 전체를 작성할 때는 fill out을 많이 써요.
    - id: s-6000-06
      speaker: Dale
      english: Isn't it risky to keep them all in one place?
      korean: 전부 한곳에 두면 위험하지 않아?
    - id: s-6000-07
      speaker: Shreya
      english: A little, but it's much safer than what you're doing now.
      korean: 조금은, 그래도 지금 네가 하는 것보단 훨씬 안전해.
    - id: s-6000-08
      speaker: Dale
      english: Changing them all is going to take forever.
      korean: 그걸 다 바꾸려면 한세월 걸리겠다.
      notes:
        - phrase: take forever
          meaning: 한참 걸리다
          explanation: 지겨울 만큼 오래 걸린다고 과장하는 말이에요.
    - id: s-6000-09
      speaker: Shreya
      english: Start with your email and your bank, and do the rest later.
      korean: 이메일이랑 은행부터 하고 나머지는 나중에 해.
    - id: s-6000-10
      speaker: Dale
      english: All right, I can manage two tonight.
      korean: 알았어, 두 개는 오늘 밤에 할 수 있겠다.
      notes:
        - phrase: manage
          meaning: 어떻게든 해내다
          explanation: can과 함께 쓰면 '관리하다'보다 '그 정도는 감당한다'는 뜻일 때가 많아요.

- id: d-6001
  level: B1
  topic: Technology
  title: It works when you're watching
  voices: { Lois: female, Technician: male }
  sentences:
    - id: s-6001-00
      speaker: Lois
      english: I swear it was making a horrible noise until you walked in.
      korean: 기사님이 들어오시기 전까지는 정말로 끔찍한 소리가 났다니까요.
      notes:
        - phrase: I swear
          meaning: 정말이라니까요
          explanation: 상대가 안 믿을 것 같은 말 앞에 붙여요. 거창한 맹세가 아니어도 써요.
    - id: s-6001-01
      speaker: Technician
      english: I believe you, but try to record it if it happens again.
      korean: 믿어요, 그래도 또 그러면 녹음을 한번 해 두세요.

- id: d-6002
  level: B1
  topic: Technology
  title: A battery that dies by lunch
  voices: { Customer: male, Clerk: female }
  sentences:
    - id: s-6002-00
      speaker: Customer
      english: I charge my phone overnight, but it's dead by lunchtime.
      korean: 밤새 폰을 충전하는데도 점심때면 꺼져요.
    - id: s-6002-01
      speaker: Clerk
      english: Let's see if one of your apps is draining the battery.
      korean: 배터리를 잡아먹는 앱이 있는지 볼게요.
      notes:
        - phrase: draining the battery
          meaning: 배터리를 닳게 하는
          explanation: drain은 원래 물을 빼낸다는 뜻이에요. 전력이나 기운이 줄줄 빠질 때도 써요.
    - id: s-6002-02
      speaker: Clerk
      english: No, it looks like the battery itself is worn out.
      korean: 아니네요, 배터리 자체가 수명이 다 된 것 같아요.
      notes:
        - phrase: worn out
          meaning: 닳아서 못 쓰게 된
          explanation: 오래 써서 낡은 부품이나 신발에 써요. 사람에게 쓰면 녹초가 됐다는 뜻이에요.
    - id: s-6002-03
      speaker: Customer
      english: Does that mean I have to upgrade to a new phone?
      korean: 그럼 새 폰으로 바꿔야 한다는 뜻인가요?
    - id: s-6002-04
      speaker: Clerk
      english: Not necessarily, if you're happy with everything else.
      korean: 다른 데 불만이 없으시면 꼭 그렇지는 않아요.
      notes:
        - phrase: Not necessarily
          meaning: 꼭 그렇지는 않아요
          explanation: 상대가 내린 결론을 No보다 부드럽게 바로잡는 대답이에요.
    - id: s-6002-05
      speaker: Clerk
      english: A new battery should give you another two years.
      korean: 배터리를 새로 갈면 2년은 더 쓰실 거예요.
    - id: s-6002-06
      speaker: Customer
      english: I'd much rather do that than spend a thousand dollars.
      korean: 천 달러를 쓰느니 그게 훨씬 낫겠어요.
    - id: s-6002-07
      speaker: Clerk
      english: Then I'll check whether we have one in the back.
      korean: 그럼 창고에 재고가 있는지 확인해 볼게요.

- id: d-6003
  level: B1
  topic: Technology
  title: Someone is posting as me
  voices: { Yejin: female, Conor: male }
  sentences:
    - id: s-6003-00
      speaker: Conor
      english: Since when have you been selling sunglasses online?
      korean: 너 언제부터 인터넷에서 선글라스를 팔았어?
      notes:
        - phrase: Since when
          meaning: 대체 언제부터
          explanation: 시점을 묻기보다 뜻밖이라는 놀라움을 드러낼 때가 많아요.
    - id: s-6003-01
      speaker: Yejin
      english: What are you talking about? I'm not selling anything.
      korean: 무슨 소리야? 나 아무것도 안 파는데.
    - id: s-6003-02
      speaker: Conor
      english: Your account has posted the same ad twelve times today.
      korean: 네 계정에 오늘 똑같은 광고가 열두 번 올라왔어.
    - id: s-6003-03
      speaker: Yejin
      english: That wasn't me. I haven't opened the app all week.
      korean: 그거 나 아니야. 이번 주 내내 앱을 열지도 않았어.
    - id: s-6003-04
      speaker: Conor
      english: Then it sounds like somebody has taken over your account.
      korean: 그럼 누가 네 계정을 가로챈 것 같네.
      notes:
        - phrase: taken over
          meaning: 장악했다
          explanation: 통제권을 가져간다는 뜻이에요. 업무를 넘겨받을 때처럼 좋은 뜻으로도 써요.
    - id: s-6003-05
      speaker: Yejin
      english: Oh no, it's telling me my password is incorrect.
      korean: 어떡해, 비밀번호가 틀렸다고 나와.
    - id: s-6003-06
      speaker: Conor
      english: They've probably changed it, so try recovering it by email.
      korean: 아마 바꿔 놨을 테니까 이메일로 복구해 봐.
    - id: s-6003-07
      speaker: Yejin
      english: Wait, there's a warning here about a login from another country.
      korean: 잠깐, 다른 나라에서 로그인했다는 경고가 와 있어.
    - id: s-6003-08
      speaker: Conor
      english: Don't tap any links, just go through the app itself.
      korean: 링크는 아무것도 누르지 말고 앱에서 직접 진행해.
    - id: s-6003-09
      speaker: Yejin
      english: Okay, I got a code, and I'm back in.
      korean: 응, 인증 번호 받아서 다시 로그인했어.
      notes:
        - phrase: I'm back in
          meaning: 다시 접속했어
          explanation: 막혔던 계정이나 시스템에 들어갔을 때 I'm in이라고 해요. back은 '다시'를 더해요.
    - id: s-6003-10
      speaker: Conor
      english: Good, now sign out of every device you don't recognize.
      korean: 좋아, 이제 모르는 기기에서는 전부 로그아웃해.
      notes:
        - phrase: don't recognize
          meaning: 본 적 없는, 모르는
          explanation: 보고도 내 것인지 알 수 없다는 뜻이에요. 낯선 번호나 결제 내역에도 써요.
    - id: s-6003-11
      speaker: Yejin
      english: There are three of them. How did they get in?
      korean: 세 개나 있어. 어떻게 들어온 거지?
    - id: s-6003-12
      speaker: Conor
      english: Have you entered your password anywhere unusual lately?
      korean: 최근에 낯선 데다 비밀번호 입력한 적 있어?
    - id: s-6003-13
      speaker: Yejin
      english: Come to think of it, a personality quiz asked for it.
      korean: 그러고 보니 성격 테스트에서 입력하라고 했어.
      notes:
        - phrase: Come to think of it
          meaning: 그러고 보니
          explanation: 이야기하다가 관련된 일이 문득 떠올랐을 때 말머리에 써요.
    - id: s-6003-14
      speaker: Conor
      english: That would do it. Turn on two-step verification, too.
      korean: 그거였겠네. 2단계 인증도 켜 둬.
      notes:
        - phrase: That would do it
          meaning: 그러면 그럴 만하지
          explanation: 방금 들은 일이 문제의 원인으로 충분하다는 뜻이에요.
    - id: s-6003-15
      speaker: Yejin
      english: I will, but first I should warn everyone about that ad.
      korean: 그럴게, 근데 먼저 그 광고 조심하라고 모두에게 알려야겠어.
    - id: s-6003-16
      speaker: Conor
      english: Start with your mom, because she left a comment asking the price.
      korean: 너희 어머니부터 알려 드려, 가격 묻는 댓글을 다셨거든.
      notes:
        - phrase: left a comment
          meaning: 댓글을 달았다
          explanation: 댓글은 comment, 댓글에 다는 답글은 reply예요. 동사는 leave나 post를 써요.

- id: d-6004
  level: B1
  topic: Technology
  title: A six-minute voice message
  voices: { Pilar: female, Evan: male }
  sentences:
    - id: s-6004-00
      speaker: Pilar
      english: Did you get a chance to listen to my voice message?
      korean: 내 음성 메시지 들어 볼 시간 있었어?
      notes:
        - phrase: get a chance to
          meaning: ~할 짬이 나다
          explanation: 했는지 확인하되 재촉하는 느낌을 덜고 싶을 때 써요.
    - id: s-6004-01
      speaker: Evan
      english: It's six minutes long, and I've been in the library all day.
      korean: 6분짜리잖아, 난 하루 종일 도서관에 있었고.
    - id: s-6004-02
      speaker: Evan
      english: Could you just give me the short version?
      korean: 그냥 요점만 말해 줄래?
    - id: s-6004-03
      speaker: Pilar
      english: Dinner has been moved to seven thirty.
      korean: 저녁 약속이 7시 반으로 바뀌었어.

- id: d-6005
  level: B1
  topic: Technology
  title: How much laptop do I need?
  voices: { Malcolm: male, Tina: female }
  sentences:
    - id: s-6005-00
      speaker: Malcolm
      english: I'm thinking of getting the laptop with the fastest chip.
      korean: 제일 빠른 칩이 들어간 노트북을 살까 생각 중이야.
    - id: s-6005-01
      speaker: Tina
      english: What are you actually going to use it for?
      korean: 실제로 어디에 쓸 건데?
    - id: s-6005-02
      speaker: Malcolm
      english: Mostly email, some writing, and watching shows in bed.
      korean: 주로 이메일, 글 좀 쓰고, 침대에서 드라마 보는 거.
    - id: s-6005-03
      speaker: Tina
      english: Then that one is overkill, unless you start editing videos.
      korean: 그럼 영상 편집을 시작할 게 아닌 이상 그건 과해.
      notes:
        - phrase: overkill
          meaning: 필요 이상으로 과한 것
          explanation: 용도에 비해 성능이나 준비가 지나칠 때 써요. 앞에 an을 붙이지 않아요.
    - id: s-6005-04
      speaker: Malcolm
      english: But I don't understand the specs, so expensive feels safe.
      korean: 근데 사양을 모르니까 비싼 게 안전할 것 같아.
      notes:
        - phrase: specs
          meaning: 제품 사양
          explanation: specifications의 줄임말이에요. 사람의 '스펙'은 qualifications라고 해요.
    - id: s-6005-05
      speaker: Tina
      english: Just look for a light one with good battery life.
      korean: 그냥 가볍고 배터리 오래가는 걸 찾아봐.
      notes:
        - phrase: battery life
          meaning: 배터리 사용 시간
          explanation: 보통 한 번 충전해서 쓸 수 있는 시간을 가리켜요.
    - id: s-6005-06
      speaker: Malcolm
      english: If I narrow it down to three, will you pick one?
      korean: 내가 세 개로 추려 오면 하나 골라 줄래?
    - id: s-6005-07
      speaker: Tina
      english: Sure, but try the keyboards in person first.
      korean: 그래, 근데 먼저 키보드를 직접 쳐 봐.

- id: d-6006
  level: B1
  topic: Technology
  title: Where exactly is the cloud?
  voices: { Grandpa: male, Talia: female }
  sentences:
    - id: s-6006-00
      speaker: Grandpa
      english: My phone says my pictures are in the cloud, wherever that is.
      korean: 폰에서 내 사진이 클라우드에 있다는데, 그게 어딘지 원.
      notes:
        - phrase: wherever that is
          meaning: 그게 어딘지는 몰라도
          explanation: 들은 말을 옮기면서 나도 잘 모른다고 덧붙일 때 써요.
    - id: s-6006-01
      speaker: Talia
      english: It just means they're stored on a company's computers.
      korean: 그냥 어떤 회사의 컴퓨터에 저장돼 있다는 뜻이에요.
    - id: s-6006-02
      speaker: Grandpa
      english: So it has nothing to do with the sky?
      korean: 그럼 하늘하고는 아무 상관이 없는 거냐?
      notes:
        - phrase: has nothing to do with
          meaning: ~와 아무 상관이 없다
          explanation: nothing을 something이나 a lot으로 바꾸면 관련된 정도를 나타낼 수 있어요.
    - id: s-6006-03
      speaker: Talia
      english: No, think of it as a bank for your photos.
      korean: 네, 사진을 맡기는 은행이라고 생각하세요.
      notes:
        - phrase: think of it as
          meaning: ~라고 생각하다
          explanation: 어려운 개념을 익숙한 것에 빗대어 설명할 때 꺼내는 말이에요.
    - id: s-6006-04
      speaker: Talia
      english: If you lost your phone, they'd still be safe there.
      korean: 폰을 잃어버리셔도 사진은 거기 안전하게 남아 있을 거예요.
    - id: s-6006-05
      speaker: Grandpa
      english: Can other people go in and look at them?
      korean: 다른 사람들이 들어가서 볼 수도 있니?
    - id: s-6006-06
      speaker: Talia
      english: They shouldn't be able to, unless you share them.
      korean: 할아버지가 공유하시지 않는 한 못 보게 돼 있어요.
    - id: s-6006-07
      speaker: Grandpa
      english: Then I'll delete them from my phone to free up space.
      korean: 그럼 공간을 비우게 폰에서는 지워야겠다.
      notes:
        - phrase: free up space
          meaning: 공간을 확보하다
          explanation: free를 동사로 써요. 일정을 비울 때는 free up some time이라고 해요.
    - id: s-6006-08
      speaker: Talia
      english: Wait, that could delete them in both places!
      korean: 잠깐만요, 그러면 양쪽에서 다 지워질 수도 있어요!
    - id: s-6006-09
      speaker: Grandpa
      english: That doesn't sound like a very good bank.
      korean: 그다지 좋은 은행 같지는 않구나.
    - id: s-6006-10
      speaker: Talia
      english: There's a setting that keeps only small copies on your phone.
      korean: 폰에는 작은 사본만 남겨 두는 설정이 있어요.
    - id: s-6006-11
      speaker: Grandpa
      english: Show me where it is, and I'll write it down.
      korean: 어디 있는지 보여 다오, 적어 둘 테니.

- id: d-6007
  level: B1
  topic: Technology
  title: Please don't tag me
  voices: { Alisha: female, Ned: male }
  sentences:
    - id: s-6007-00
      speaker: Alisha
      english: Would you mind taking down that photo from Saturday?
      korean: 토요일에 찍은 그 사진 좀 내려 줄래?
      notes:
        - phrase: taking down
          meaning: 게시물을 내리다
          explanation: 올리는 것은 put up이나 post예요. 벽보를 붙이고 떼는 데서 온 말이에요.
    - id: s-6007-01
      speaker: Ned
      english: Really? It's gotten more likes than anything I've ever posted.
      korean: 정말? 내가 올린 것 중에 '좋아요'를 제일 많이 받았는데.
    - id: s-6007-02
      speaker: Alisha
      english: You tagged me, and my students can see it.
      korean: 네가 날 태그해서 우리 학생들이 볼 수 있단 말이야.
    - id: s-6007-03
      speaker: Ned
      english: Sorry, I didn't think of that. It's gone now.
      korean: 미안, 그 생각은 못 했어. 이제 지웠어.

- id: d-6008
  level: B1
  topic: Technology
  title: The hard drive is clicking
  voices: { Beatriz: female, Technician: male }
  sentences:
    - id: s-6008-00
      speaker: Beatriz
      english: This drive started clicking, and now my computer can't find it.
      korean: 이 하드에서 딸깍 소리가 나더니 이제 컴퓨터가 인식을 못 해요.
    - id: s-6008-01
      speaker: Technician
      english: That's not a good sign. What's on it?
      korean: 좋은 징조는 아니네요. 안에 뭐가 들어 있나요?
    - id: s-6008-02
      speaker: Beatriz
      english: Every video we've taken since our son was born.
      korean: 아들이 태어난 뒤로 찍은 영상 전부요.
    - id: s-6008-03
      speaker: Technician
      english: Do you happen to have a copy anywhere else?
      korean: 혹시 다른 데 사본이 있으신가요?
      notes:
        - phrase: Do you happen to
          meaning: 혹시 ~하세요?
          explanation: 아닐 수도 있다고 여기면서 조심스럽게 물을 때 써요.
    - id: s-6008-04
      speaker: Beatriz
      english: I kept meaning to make one, but I never got around to it.
      korean: 만들어야지 하면서도 결국 못 했어요.
      notes:
        - phrase: never got around to it
          meaning: 미루다 결국 못 했다
          explanation: 할 마음은 있었는데 차일피일했다는 뜻이에요. to 뒤에는 명사나 -ing가 와요.
    - id: s-6008-05
      speaker: Technician
      english: Whatever you do, don't plug it in again.
      korean: 무슨 일이 있어도 다시 연결하지는 마세요.
      notes:
        - phrase: Whatever you do
          meaning: 무슨 일이 있어도
          explanation: 뒤에 don't를 붙여 이것만은 하지 말라고 강하게 당부해요.
    - id: s-6008-06
      speaker: Technician
      english: Each time it spins, it could do more damage.
      korean: 돌아갈 때마다 손상이 더 심해질 수 있거든요.
    - id: s-6008-07
      speaker: Beatriz
      english: What are the chances of getting the files back?
      korean: 파일을 되살릴 가능성은 얼마나 되나요?
      notes:
        - phrase: What are the chances of
          meaning: ~할 가능성이 얼마나 되나요?
          explanation: 확률을 물을 때는 흔히 복수 chances를 써요.
    - id: s-6008-08
      speaker: Technician
      english: We usually recover most of them, but I can't promise anything.
      korean: 보통은 대부분 복구하지만 장담은 못 드려요.
    - id: s-6008-09
      speaker: Beatriz
      english: Would I still have to pay if it didn't work?
      korean: 복구가 안 돼도 비용을 내야 하나요?
    - id: s-6008-10
      speaker: Technician
      english: No, and we'd send you a list of the files first.
      korean: 아니요, 그리고 파일 목록을 먼저 보내 드려요.
    - id: s-6008-11
      speaker: Beatriz
      english: Then please go ahead, however long it takes.
      korean: 그럼 얼마가 걸리든 진행해 주세요.

- id: d-6009
  level: B1
  topic: Technology
  title: Who's been using my profile?
  voices: { Dad: male, Nia: female, Grandpa: male-2 }
  sentences:
    - id: s-6009-00
      speaker: Dad
      english: Why is the TV only recommending dating shows to me?
      korean: 왜 텔레비전이 나한테 연애 프로그램만 추천하지?
    - id: s-6009-01
      speaker: Nia
      english: It makes suggestions based on what you've watched.
      korean: 본 걸 바탕으로 추천해 주는 거예요.
      notes:
        - phrase: based on
          meaning: ~을 바탕으로
          explanation: 판단의 근거를 댈 때 써요. based의 끝소리가 이어져 '베이스톤'처럼 들려요.
    - id: s-6009-02
      speaker: Dad
      english: But I only watch history programs, so it must be you.
      korean: 난 역사 프로그램만 보니까 너겠구나.
    - id: s-6009-03
      speaker: Nia
      english: Don't look at me. I have my own profile.
      korean: 저 아니에요. 전 제 프로필이 따로 있어요.
      notes:
        - phrase: Don't look at me
          meaning: 나 아니야
          explanation: 의심의 눈길을 받을 때 내 탓이 아니라고 받아치는 말이에요.
    - id: s-6009-04
      speaker: Nia
      english: According to this, someone binge-watched nine episodes on Tuesday afternoon.
      korean: 여기 보니까 누가 화요일 오후에 아홉 편을 몰아 봤네요.
      notes:
        - phrase: binge-watched
          meaning: 몰아서 봤다
          explanation: "'정주행하다'에 해당해요. binge는 원래 폭식이나 폭음을 뜻해요."
    - id: s-6009-05
      speaker: Grandpa
      english: I pressed it by mistake, and then I had to know who she'd choose.
      korean: 실수로 눌렀는데 그 아가씨가 누굴 고를지 알아야겠더구나.
    - id: s-6009-06
      speaker: Dad
      english: Let's make you a profile of your own, Dad.
      korean: 아버지 프로필을 따로 만들어 드릴게요.
    - id: s-6009-07
      speaker: Grandpa
      english: Fine, as long as it remembers where I left off.
      korean: 좋다, 어디까지 봤는지만 기억해 준다면.

- id: d-6010
  level: B1
  topic: Technology
  title: The app crashes every time
  voices: { Ronan: male, Agent: female }
  sentences:
    - id: s-6010-00
      speaker: Ronan
      english: Your app crashes every time I try to open the calendar.
      korean: 달력을 열려고 할 때마다 앱이 꺼져요.
      notes:
        - phrase: crashes
          meaning: 튕기다, 갑자기 꺼지다
          explanation: 프로그램이 저절로 꺼지면 crash, 화면이 멈춘 채로 있으면 freeze예요.
    - id: s-6010-01
      speaker: Agent
      english: That's a known issue, and we released a fix this morning.
      korean: 저희도 파악하고 있는 문제라 오늘 아침에 수정 버전을 냈습니다.
      notes:
        - phrase: a known issue
          meaning: 이미 파악된 문제
          explanation: 고객 센터에서 회사도 알고 있는 오류라고 안내할 때 써요.
    - id: s-6010-02
      speaker: Ronan
      english: So all I have to do is update it?
      korean: 그럼 업데이트만 하면 되나요?
    - id: s-6010-03
      speaker: Agent
      english: Yes, and none of your saved events will be affected.
      korean: 네, 저장하신 일정에는 아무 영향이 없습니다.

- id: d-6011
  level: B1
  topic: Technology
  title: Seven hours of screen time
  voices: { Hyunwoo: male, Carys: female }
  sentences:
    - id: s-6011-00
      speaker: Hyunwoo
      english: My phone says I average seven hours a day on it.
      korean: 내가 하루 평균 일곱 시간 폰을 쓴다고 나와.
    - id: s-6011-01
      speaker: Carys
      english: That's almost a full-time job. What do you even do?
      korean: 거의 직장 다니는 수준이네. 대체 뭘 하는데?
    - id: s-6011-02
      speaker: Hyunwoo
      english: I open one short video and end up scrolling until two.
      korean: 짧은 영상 하나 열었다가 결국 2시까지 넘겨 보게 돼.
      notes:
        - phrase: end up scrolling
          meaning: 결국 계속 넘겨 보게 되다
          explanation: end up 뒤의 -ing는 그럴 생각이 없었는데 이르게 된 결과예요.
    - id: s-6011-03
      speaker: Carys
      english: Have you tried setting a time limit on the app?
      korean: 앱에 시간제한 걸어 봤어?
      notes:
        - phrase: Have you tried setting
          meaning: 설정해 봤어?
          explanation: 해결책을 권할 때는 try 뒤에 -ing를 써요. try to는 애써 본다는 뜻이에요.
    - id: s-6011-04
      speaker: Hyunwoo
      english: Yes, but there's a button that lets me ignore it.
      korean: 응, 근데 그걸 무시할 수 있는 버튼이 있어.
    - id: s-6011-05
      speaker: Carys
      english: What worked for me was charging my phone in the kitchen.
      korean: 난 폰을 부엌에서 충전하니까 효과가 있더라.
      notes:
        - phrase: What worked for me
          meaning: 내게 효과가 있었던 것
          explanation: 내 경험으로 말하면 You should보다 부담 없는 조언이 돼요.
    - id: s-6011-06
      speaker: Hyunwoo
      english: Then how would I wake up in the morning?
      korean: 그럼 아침에 어떻게 일어나?
    - id: s-6011-07
      speaker: Carys
      english: I have a spare alarm clock that you can borrow.
      korean: 남는 알람 시계가 있으니까 빌려 가.

- id: d-6012
  level: B1
  topic: Technology
  title: Building my first computer
  voices: { Jonah: male, Petra: female }
  sentences:
    - id: s-6012-00
      speaker: Jonah
      english: I've put all the parts together, so here goes nothing.
      korean: 부품은 다 조립했으니까, 에라 모르겠다, 켜 본다.
      notes:
        - phrase: here goes nothing
          meaning: 에라 모르겠다
          explanation: 잘될지 자신 없는 일을 막 시작하는 순간에 하는 말이에요.
    - id: s-6012-01
      speaker: Petra
      english: The fans are spinning, but the screen is still black.
      korean: 팬은 도는데 화면은 계속 까맣네.
    - id: s-6012-02
      speaker: Jonah
      english: Please don't tell me I've wasted nine hundred dollars.
      korean: 설마 900달러를 날린 건 아니겠지.
      notes:
        - phrase: don't tell me
          meaning: 설마 ~은 아니겠지
          explanation: 말하지 말라는 명령이 아니라 사실이 아니길 바라는 짐작이에요.
    - id: s-6012-03
      speaker: Petra
      english: Relax, mine didn't work the first time either.
      korean: 진정해, 내 것도 처음엔 안 됐어.
    - id: s-6012-04
      speaker: Petra
      english: Let's rule things out one at a time.
      korean: 원인이 아닌 걸 하나씩 지워 나가자.
      notes:
        - phrase: rule things out
          meaning: 가능성을 배제하다
          explanation: 고장이나 병의 원인을 좁혀 갈 때 자주 써요.
    - id: s-6012-05
      speaker: Jonah
      english: I followed the video exactly, step by step.
      korean: 영상을 한 단계씩 그대로 따라 했어.
    - id: s-6012-06
      speaker: Petra
      english: Did the memory click when you pushed it in?
      korean: 메모리 꽂을 때 딸깍 소리 났어?
    - id: s-6012-07
      speaker: Jonah
      english: Not really. I was afraid I'd break it.
      korean: 아니. 부러뜨릴까 봐 겁났거든.
    - id: s-6012-08
      speaker: Petra
      english: Unplug the power, and press harder than you think you should.
      korean: 전원 뽑고, 이래도 되나 싶을 만큼 세게 눌러.
    - id: s-6012-09
      speaker: Jonah
      english: There, it clicked, but I'm still not getting a picture.
      korean: 됐다, 딸깍했어, 근데 여전히 화면이 안 나와.
    - id: s-6012-10
      speaker: Petra
      english: Turn it around so I can see the back.
      korean: 뒤쪽 좀 보게 돌려 봐.
    - id: s-6012-11
      speaker: Petra
      english: Ah, you've hooked up the monitor to the wrong port.
      korean: 아, 모니터를 엉뚱한 단자에 연결했네.
      notes:
        - phrase: hooked up
          meaning: 기기를 연결했다
          explanation: connect의 일상적인 표현으로, 선을 이어 쓸 수 있게 할 때 잘 써요.
    - id: s-6012-12
      speaker: Jonah
      english: How was I supposed to know? They look exactly the same.
      korean: 그걸 내가 어떻게 알아? 완전히 똑같이 생겼는데.
      notes:
        - phrase: How was I supposed to
          meaning: 내가 무슨 수로 ~해?
          explanation: 알거나 할 방법이 없었다고 억울해할 때 써요.
    - id: s-6012-13
      speaker: Petra
      english: It needs to go into the graphics card down here.
      korean: 여기 아래 그래픽 카드에 꽂아야 해.
    - id: s-6012-14
      speaker: Jonah
      english: There's the logo! I actually built a computer!
      korean: 로고 떴다! 내가 진짜 컴퓨터를 조립했어!
      notes:
        - phrase: built a computer
          meaning: 컴퓨터를 조립했다
          explanation: 부품을 골라 직접 맞추는 것은 assemble보다 build라고 많이 해요.
    - id: s-6012-15
      speaker: Petra
      english: You did. Now we have to install everything.
      korean: 해냈네. 이제 이것저것 다 설치해야 해.
    - id: s-6012-16
      speaker: Jonah
      english: You get that started, and I'll order us some dinner.
      korean: 네가 그거 시작해 줘, 난 우리 저녁 시킬게.

- id: d-6013
  level: B1
  topic: Technology
  title: My watch called for help
  voices: { Operator: female, Stuart: male }
  sentences:
    - id: s-6013-00
      speaker: Operator
      english: This is emergency services, and your watch reported a hard fall.
      korean: 긴급 구조 센터입니다. 시계에서 심한 낙상 신고가 들어왔어요.
    - id: s-6013-01
      speaker: Stuart
      english: I'm so sorry, it's a false alarm. I was playing volleyball.
      korean: 정말 죄송해요, 잘못 울린 거예요. 배구를 하고 있었어요.
      notes:
        - phrase: a false alarm
          meaning: 잘못 울린 경보
          explanation: 기계 오작동뿐 아니라 걱정한 일이 아무것도 아니었을 때도 써요.
    - id: s-6013-02
      speaker: Operator
      english: Just to confirm, you're not hurt and don't need an ambulance?
      korean: 확인차 여쭙는데, 다치지 않으셨고 구급차도 필요 없으신 거죠?
    - id: s-6013-03
      speaker: Stuart
      english: That's right. I didn't notice it counting down.
      korean: 맞아요. 시계가 초를 세고 있는 걸 몰랐어요.
    - id: s-6013-04
      speaker: Operator
      english: No problem, you did the right thing by staying on the line.
      korean: 괜찮습니다, 전화를 끊지 않으신 건 잘하신 거예요.
      notes:
        - phrase: staying on the line
          meaning: 전화를 끊지 않고 있다
          explanation: 안내 방송의 Please stay on the line도 끊지 말고 기다리라는 뜻이에요.

- id: d-6014
  level: B1
  topic: Technology
  title: The book that doesn't exist
  voices: { Student: male, Librarian: female }
  sentences:
    - id: s-6014-00
      speaker: Student
      english: I've been looking for this book for an hour, with no luck.
      korean: 이 책을 한 시간째 찾고 있는데 못 찾겠어요.
      notes:
        - phrase: with no luck
          meaning: 성과 없이
          explanation: 운이 나쁘다기보다 시도했지만 소용없었다는 뜻이에요.
    - id: s-6014-01
      speaker: Librarian
      english: Hmm, nothing comes up when I search for the title.
      korean: 음, 제목으로 검색해도 아무것도 안 나오네요.
      notes:
        - phrase: comes up
          meaning: 검색 결과에 뜨다
          explanation: 결과나 창이 화면에 나타날 때 써요. show up도 비슷해요.
    - id: s-6014-02
      speaker: Librarian
      english: Where did you hear about it?
      korean: 이 책은 어디서 알게 되셨어요?
    - id: s-6014-03
      speaker: Student
      english: A chatbot recommended it, and it even gave me page numbers.
      korean: 챗봇이 추천해 줬고 쪽수까지 알려 줬어요.
    - id: s-6014-04
      speaker: Librarian
      english: I'm afraid it may have made the whole thing up.
      korean: 안타깝지만 챗봇이 전부 지어냈을 수도 있어요.
      notes:
        - phrase: made the whole thing up
          meaning: 전부 지어냈다
          explanation: the whole thing을 가운데 넣어 일부가 아니라 통째로 허구라는 점을 강조해요.
    - id: s-6014-05
      speaker: Student
      english: But the author is real. I've read her other work.
      korean: 하지만 저자는 실제로 있어요. 그분의 다른 책도 읽었는걸요.
    - id: s-6014-06
      speaker: Librarian
      english: That's what makes these mistakes so hard to spot.
      korean: 그래서 이런 오류를 알아채기가 그렇게 어려운 거예요.
      notes:
        - phrase: hard to spot
          meaning: 알아채기 어려운
          explanation: 동사 spot은 눈에 잘 안 띄는 것을 찾아낸다는 뜻이에요.
    - id: s-6014-07
      speaker: Student
      english: It sounded so sure of itself that I never checked.
      korean: 워낙 확신에 찬 말투라 확인도 안 했어요.
    - id: s-6014-08
      speaker: Librarian
      english: It's useful for getting ideas, but always check the sources.
      korean: 아이디어를 얻는 데는 쓸모 있지만 출처는 꼭 확인하세요.
    - id: s-6014-09
      speaker: Student
      english: I have four more titles from the same conversation.
      korean: 같은 대화에서 받은 제목이 네 개 더 있어요.
    - id: s-6014-10
      speaker: Librarian
      english: Pull up a chair, and we'll go through them together.
      korean: 의자 가져와 앉으세요. 같이 하나씩 살펴봐요.

- id: d-6015
  level: B1
  topic: Technology
  title: Is this Wi-Fi really the café's?
  voices: { Odessa: female, Mick: male }
  sentences:
    - id: s-6015-00
      speaker: Odessa
      english: There are two networks here with almost the same name.
      korean: 여기 이름이 거의 똑같은 네트워크가 두 개 있어.
    - id: s-6015-01
      speaker: Mick
      english: I joined the one that doesn't need a password.
      korean: 난 비밀번호 필요 없는 데로 접속했어.
    - id: s-6015-02
      speaker: Mick
      english: Now it's asking for my email password, which is a bit odd.
      korean: 이제 내 이메일 비밀번호를 달라는데, 좀 이상하네.
    - id: s-6015-03
      speaker: Odessa
      english: That sounds sketchy. A café would never need that.
      korean: 수상한데. 카페에서 그게 필요할 리가 없잖아.
      notes:
        - phrase: sketchy
          meaning: 수상쩍은
          explanation: 믿음이 안 가는 사이트나 장소, 사람에 쓰는 미국 구어예요.
    - id: s-6015-04
      speaker: Mick
      english: But I have to send this file in the next ten minutes.
      korean: 근데 10분 안에 이 파일을 보내야 해.
    - id: s-6015-05
      speaker: Odessa
      english: Disconnect from it, and I'll turn on my hotspot.
      korean: 그거 연결 끊어, 내가 핫스폿 켜 줄게.
    - id: s-6015-06
      speaker: Mick
      english: Won't that use up all your data?
      korean: 그러면 네 데이터 다 쓰게 되지 않아?
      notes:
        - phrase: use up
          meaning: 다 써 버리다
          explanation: up이 붙으면 남김없이 끝까지라는 뜻이 더해져요.
    - id: s-6015-07
      speaker: Odessa
      english: Don't worry about it. I'm on an unlimited plan.
      korean: 걱정 마. 나 무제한 요금제야.
      notes:
        - phrase: on an unlimited plan
          meaning: 무제한 요금제를 쓰는
          explanation: 요금제는 plan이고, 가입해 있는 상태는 on으로 말해요.

- id: d-6016
  level: B1
  topic: Technology
  title: Left on read
  voices: { Bryce: male, Somi: female }
  sentences:
    - id: s-6016-00
      speaker: Bryce
      english: I asked Dana to lunch, and she left me on read.
      korean: 데이나한테 점심 먹자고 했는데 읽고 답이 없어.
      notes:
        - phrase: left me on read
          meaning: 읽고 답하지 않았다
          explanation: "'읽씹'에 해당하는 말이에요. read는 과거분사라 '레드'로 읽어요."
    - id: s-6016-01
      speaker: Somi
      english: How long has it been since you sent it?
      korean: 보낸 지 얼마나 됐는데?
    - id: s-6016-02
      speaker: Bryce
      english: Eleven minutes, and I saw her start typing once.
      korean: 11분, 그리고 한 번 입력하기 시작하는 것도 봤어.
    - id: s-6016-03
      speaker: Somi
      english: She's at work, so put the phone down and breathe.
      korean: 걔 일하는 중이니까 폰 내려놓고 숨 좀 쉬어.

- id: d-6017
  level: B1
  topic: Technology
  title: One missing character
  voices: { Mentor: female, Luca: male }
  sentences:
    - id: s-6017-00
      speaker: Luca
      english: I've been staring at this code for two hours, and it won't run.
      korean: 이 코드를 두 시간째 들여다보고 있는데 실행이 안 돼요.
      notes:
        - phrase: won't run
          meaning: 실행이 안 되다
          explanation: 프로그램이 '돌아가다'는 run이에요. 사람이 실행할 때도 run the program이라고 해요.
    - id: s-6017-01
      speaker: Mentor
      english: What does the error message say?
      korean: 오류 메시지에는 뭐라고 나와요?
    - id: s-6017-02
      speaker: Luca
      english: To be honest, I closed it as soon as I saw the red text.
      korean: 솔직히 빨간 글씨를 보자마자 닫았어요.
    - id: s-6017-03
      speaker: Mentor
      english: Everyone does that at first, but it's trying to help you.
      korean: 처음엔 다들 그러는데, 사실 도와주려고 뜨는 메시지예요.
    - id: s-6017-04
      speaker: Luca
      english: Okay, it says there's a syntax error on line fourteen.
      korean: 네, 14번째 줄에 구문 오류가 있대요.
    - id: s-6017-05
      speaker: Mentor
      english: Walk me through what that line is supposed to do.
      korean: 그 줄이 뭘 해야 하는지 차근차근 설명해 보세요.
      notes:
        - phrase: Walk me through
          meaning: 차근차근 설명해 줘요
          explanation: 과정을 처음부터 순서대로 짚어 달라고 할 때 써요.
    - id: s-6017-06
      speaker: Luca
      english: It takes the user's name and prints a greeting.
      korean: 사용자 이름을 받아서 인사말을 출력해요.
    - id: s-6017-07
      speaker: Luca
      english: Oh, wait, I left out the second quotation mark.
      korean: 아, 잠깐만요, 두 번째 따옴표를 빠뜨렸네요.
      notes:
        - phrase: left out
          meaning: 빠뜨렸다
          explanation: 들어가야 할 글자나 정보를 넣지 않았을 때 써요. 일부러 뺄 때도 같아요.
    - id: s-6017-08
      speaker: Mentor
      english: See? You figured it out just by saying it out loud.
      korean: 보세요, 소리 내어 말한 것만으로 알아냈잖아요.
      notes:
        - phrase: figured it out
          meaning: 알아냈다
          explanation: 스스로 생각해서 답을 얻었다는 뜻이에요. 들어서 알게 되면 find out이에요.
    - id: s-6017-09
      speaker: Luca
      english: I can't believe one character cost me my whole evening.
      korean: 글자 하나 때문에 저녁을 통째로 날렸다니 믿기지가 않네요.
    - id: s-6017-10
      speaker: Mentor
      english: Next time, come and ask me after twenty minutes.
      korean: 다음에는 20분 지나면 와서 물어보세요.

- id: d-6018
  level: B1
  topic: Technology
  title: A week with a flip phone
  voices: { Corinne: female, Abe: male }
  sentences:
    - id: s-6018-00
      speaker: Corinne
      english: Is that a flip phone? I haven't seen one in years.
      korean: 그거 폴더폰이야? 몇 년 만에 보네.
      notes:
        - phrase: flip phone
          meaning: 폴더폰
          explanation: 뚜껑을 젖혀 연다고 해서 flip이에요. folder phone은 잘 통하지 않아요.
    - id: s-6018-01
      speaker: Abe
      english: I'm going without my smartphone for a month.
      korean: 한 달 동안 스마트폰 없이 지내 보는 중이야.
      notes:
        - phrase: going without
          meaning: ~ 없이 지내는
          explanation: 늘 쓰던 것 없이 버틴다는 뜻이에요. go without sleep처럼도 써요.
    - id: s-6018-02
      speaker: Corinne
      english: How's it going so far? Are you bored out of your mind?
      korean: 지금까지 어때? 심심해 죽겠지?
    - id: s-6018-03
      speaker: Abe
      english: I was at first, but I've already finished two novels.
      korean: 처음엔 그랬는데 벌써 소설을 두 권 다 읽었어.
    - id: s-6018-04
      speaker: Corinne
      english: There must be something you miss, though.
      korean: 그래도 아쉬운 게 분명히 있을 텐데.
    - id: s-6018-05
      speaker: Abe
      english: Maps, definitely. It turns out I don't know my own city.
      korean: 단연 지도지. 알고 보니 내가 사는 도시 길도 모르더라.
      notes:
        - phrase: It turns out
          meaning: 알고 보니
          explanation: 겪어 보고 나서 드러난 뜻밖의 사실을 말할 때 써요.
    - id: s-6018-06
      speaker: Corinne
      english: Do you think you'll switch back when the month is over?
      korean: 한 달 끝나면 다시 바꿀 것 같아?
    - id: s-6018-07
      speaker: Abe
      english: Probably, but I'm going to use this one on weekends.
      korean: 아마도, 그래도 주말에는 이걸 쓸 거야.

- id: d-6019
  level: B1
  topic: Technology
  title: Check your spam folder
  voices: { Harriet: female, Agent: male }
  sentences:
    - id: s-6019-00
      speaker: Harriet
      english: I signed up an hour ago, but I still haven't received the confirmation email.
      korean: 한 시간 전에 가입했는데 아직 확인 메일을 못 받았어요.
    - id: s-6019-01
      speaker: Agent
      english: Sometimes our messages end up in the spam folder.
      korean: 저희 메일이 스팸함으로 들어가는 경우가 가끔 있습니다.
    - id: s-6019-02
      speaker: Harriet
      english: I already looked there. Could you read my address back to me?
      spoken: I already looked there. Could you reed my address back to me?
      korean: 거기도 봤어요. 제 주소를 한번 읽어 주시겠어요?
    - id: s-6019-03
      speaker: Agent
      english: Ah, there's a typo in it, so I'll correct that and resend it.
      korean: 아, 주소에 오타가 있어서 고친 다음 다시 보내 드릴게요.
      notes:
        - phrase: a typo
          meaning: 오타
          explanation: 자판을 잘못 쳐서 생긴 실수예요. '타이포'라고 읽어요.

- id: d-6020
  level: B1
  topic: Technology
  title: Fixing Mom's computer from far away
  voices: { Mom: female, Desmond: male, Dad: male-2 }
  sentences:
    - id: s-6020-00
      speaker: Mom
      english: A big red window popped up saying we have five viruses.
      korean: 바이러스가 다섯 개 있다는 커다란 빨간 창이 떴어.
      notes:
        - phrase: popped up
          meaning: 갑자기 떴다
          explanation: 창이나 광고가 불쑥 나타날 때 써요. 그런 창이 pop-up이에요.
    - id: s-6020-01
      speaker: Desmond
      english: Okay, Mom, have you clicked on anything yet?
      korean: 네, 엄마, 벌써 뭐 누르신 거 있어요?
    - id: s-6020-02
      speaker: Mom
      english: No, but it says to call this number immediately.
      korean: 안 눌렀어, 그런데 당장 이 번호로 전화하래.
    - id: s-6020-03
      speaker: Dad
      english: I've got my credit card ready in case they need it.
      korean: 필요하다고 할까 봐 내가 신용 카드도 꺼내 놨다.
    - id: s-6020-04
      speaker: Desmond
      english: Put it away, Dad. That message is fake.
      korean: 넣어 두세요, 아빠. 그 메시지 가짜예요.
    - id: s-6020-05
      speaker: Dad
      english: Are you sure? It has a very official logo.
      korean: 확실하냐? 아주 그럴듯한 공식 로고가 있는데.
    - id: s-6020-06
      speaker: Desmond
      english: It's just an ad that's designed to scare you into paying.
      korean: 겁을 줘서 돈을 내게 하려고 만든 광고일 뿐이에요.
      notes:
        - phrase: scare you into paying
          meaning: 겁줘서 돈을 내게 하다
          explanation: into 뒤의 -ing는 하게 만드는 행동이에요. talk이나 trick도 같은 틀로 써요.
    - id: s-6020-07
      speaker: Mom
      english: It's covering the whole screen, and I can't get out of it.
      korean: 화면을 다 덮고 있어서 빠져나갈 수가 없어.
    - id: s-6020-08
      speaker: Desmond
      english: Can you switch to a video call and show me?
      korean: 영상 통화로 바꿔서 보여 주실래요?
      notes:
        - phrase: switch to
          meaning: ~으로 바꾸다
          explanation: 쓰던 방식이나 제품에서 다른 것으로 옮겨 갈 때 써요.
    - id: s-6020-09
      speaker: Desmond
      english: That's the ceiling, Mom. Tilt it down a little.
      korean: 그건 천장이에요, 엄마. 조금 아래로 기울여 보세요.
      notes:
        - phrase: Tilt it down
          meaning: 아래로 기울이다
          explanation: 위치는 그대로 두고 각도만 바꾸는 동작이 tilt예요.
    - id: s-6020-10
      speaker: Mom
      english: Is that better? Can you see it now?
      korean: 좀 낫니? 이제 보여?
    - id: s-6020-11
      speaker: Desmond
      english: Yes, now hold down the escape key for a few seconds.
      korean: 네, 이제 Esc 키를 몇 초 동안 꾹 누르세요.
      notes:
        - phrase: hold down
          meaning: 길게 누르다
          explanation: 누른 채로 있으라는 뜻이에요. press and hold라고도 해요.
    - id: s-6020-12
      speaker: Mom
      english: Oh, it got smaller, and there's a little X on the tab.
      korean: 어머, 작아졌어, 그리고 탭에 작은 X가 있네.
    - id: s-6020-13
      speaker: Desmond
      english: Close that tab, and you should be all set.
      spoken: Cloze that tab, and you should be all set.
      korean: 그 탭을 닫으시면 다 된 거예요.
      notes:
        - phrase: all set
          meaning: 다 된
          explanation: 더 할 일이 없다는 뜻으로, 미국에서 절차가 끝났을 때 자주 들어요.
    - id: s-6020-14
      speaker: Dad
      english: So we never had any viruses in the first place?
      korean: 그럼 애초에 바이러스는 없었던 거냐?
    - id: s-6020-15
      speaker: Desmond
      english: Probably not, but I'll run a scan when I visit.
      korean: 아마 없었을 거예요. 그래도 제가 갔을 때 검사를 돌려 볼게요.
    - id: s-6020-16
      speaker: Mom
      english: And when exactly will that be?
      korean: 그래서 그게 정확히 언제니?
    - id: s-6020-17
      speaker: Desmond
      english: This Sunday, I promise.
      korean: 이번 일요일이요, 약속해요.

- id: d-6021
  level: B1
  topic: Technology
  title: Why is my game so slow?
  voices: { Kenji: male, Roxy: female }
  sentences:
    - id: s-6021-00
      speaker: Kenji
      english: Are you downloading something? My game keeps lagging.
      korean: 너 뭐 내려받고 있어? 게임이 자꾸 렉 걸려.
      notes:
        - phrase: lagging
          meaning: 렉이 걸리는
          explanation: "'렉'은 뒤처진다는 뜻의 lag에서 왔어요. 형용사는 laggy예요."
    - id: s-6021-01
      speaker: Roxy
      english: I'm uploading six hundred wedding photos for a client.
      korean: 고객한테 보낼 결혼사진 600장 올리는 중이야.
    - id: s-6021-02
      speaker: Kenji
      english: Could you pause it until this match is over?
      korean: 이 판 끝날 때까지만 멈춰 줄 수 있어?
    - id: s-6021-03
      speaker: Roxy
      english: Sorry, but I promised she'd have them by nine.
      korean: 미안하지만 9시까지 보내 주기로 약속했어.
    - id: s-6021-04
      speaker: Kenji
      english: My teammates think I'm running into walls on purpose.
      korean: 팀원들은 내가 일부러 벽에 들이받는 줄 알아.
    - id: s-6021-05
      speaker: Roxy
      english: If we paid for faster internet, we wouldn't have this problem.
      korean: 더 빠른 인터넷을 쓰면 이런 문제가 없을 텐데.
      notes:
        - phrase: If we paid
          meaning: 우리가 돈을 낸다면
          explanation: 지금 사실과 다른 일을 가정해서 과거형을 써요. 뒤에는 would가 따라와요.
    - id: s-6021-06
      speaker: Kenji
      english: Fine, I'll look into it tomorrow, and we can split the cost.
      korean: 알았어, 내일 알아볼 테니까 요금은 나눠 내자.

- id: d-6022
  level: B1
  topic: Technology
  title: Dictating a text while cooking
  voices: { Imelda: female, Russ: male }
  sentences:
    - id: s-6022-00
      speaker: Imelda
      english: Why did you text me to get off the table right now?
      korean: 왜 나한테 당장 식탁에서 내려오라고 문자했어?
    - id: s-6022-01
      speaker: Russ
      english: Sorry, I was using voice typing because my hands were full.
      korean: 미안, 손을 쓸 수가 없어서 음성 입력을 하고 있었어.
      notes:
        - phrase: my hands were full
          meaning: 손이 모자랐다
          explanation: 실제로 손에 뭘 들고 있을 때도, 일이 많아 바쁠 때도 써요.
    - id: s-6022-02
      speaker: Russ
      english: It must have picked up what I said to the cat.
      korean: 내가 고양이한테 한 말을 인식했나 봐.
      notes:
        - phrase: picked up
          meaning: 소리를 잡아냈다
          explanation: 마이크나 센서가 소리와 신호를 감지할 때도 pick up을 써요.
    - id: s-6022-03
      speaker: Imelda
      english: That explains why you also called me a bad boy.
      korean: 그래서 나한테 못된 녀석이라고도 한 거구나.

- id: d-6023
  level: B1
  topic: Technology
  title: Sharing my location with Dad
  voices: { Maren: female, Dad: male }
  sentences:
    - id: s-6023-00
      speaker: Dad
      english: I noticed you've turned off location sharing on your phone.
      korean: 폰에서 위치 공유를 꺼 놨더구나.
    - id: s-6023-01
      speaker: Maren
      english: You texted me to ask why I was at a taco place.
      korean: 왜 타코 가게에 있냐고 문자하셨잖아요.
    - id: s-6023-02
      speaker: Dad
      english: You'd said you were going to the library.
      korean: 도서관에 간다고 했었잖니.
    - id: s-6023-03
      speaker: Maren
      english: I was taking a break, and it felt like being followed.
      korean: 잠깐 쉬는 중이었는데 미행당하는 기분이었어요.
    - id: s-6023-04
      speaker: Dad
      english: I'm not trying to spy on you. It just gives me peace of mind.
      korean: 감시하려는 게 아니야. 그냥 그래야 마음이 놓여서 그래.
      notes:
        - phrase: peace of mind
          meaning: 안심
          explanation: 걱정을 덜어 주는 것을 주어로 해서 give와 함께 자주 써요.
    - id: s-6023-05
      speaker: Maren
      english: I get that, but I'm going to be eighteen in March.
      korean: 그건 이해하지만 저 3월이면 열여덟이에요.
      notes:
        - phrase: I get that
          meaning: 그건 이해해요
          explanation: 반박하기 전에 상대 마음을 먼저 인정해 주는 말이에요.
    - id: s-6023-06
      speaker: Dad
      english: What if something happened and I couldn't reach you?
      korean: 무슨 일이 생겼는데 너한테 연락이 안 되면 어떡하니?
      notes:
        - phrase: reach you
          meaning: 너와 연락이 닿다
          explanation: 전화를 거는 행동이 아니라 실제로 연결되는 것을 말해요.
    - id: s-6023-07
      speaker: Maren
      english: How about I turn it on whenever I'm out after ten?
      korean: 10시 넘어서 밖에 있을 때마다 켜 두면 어때요?
    - id: s-6023-08
      speaker: Dad
      english: And whenever you're driving out of town.
      korean: 그리고 운전해서 시외로 나갈 때도.
    - id: s-6023-09
      speaker: Maren
      english: Okay, as long as you don't comment on where I am.
      korean: 좋아요, 제가 어디 있는지 두고 뭐라고 하지만 않으시면요.
      notes:
        - phrase: as long as
          meaning: ~하기만 하면
          explanation: 동의하면서 꼭 지켜야 할 조건 하나를 걸 때 써요.
    - id: s-6023-10
      speaker: Dad
      english: That's fair. Let's try it that way for a month.
      korean: 그 정도면 공평하네. 한 달 동안 그렇게 해 보자.

- id: d-6024
  level: B1
  topic: Technology
  title: Printing a part for the dishwasher
  voices: { Neighbor: male, Willa: female }
  sentences:
    - id: s-6024-00
      speaker: Neighbor
      english: This little wheel broke off my dishwasher, and they don't make it anymore.
      korean: 식기세척기에서 이 작은 바퀴가 떨어져 나갔는데 이제 안 나온대요.
      notes:
        - phrase: broke off
          meaning: 부러져 떨어졌다
          explanation: 일부가 본체에서 떨어져 나갔다는 뜻을 off가 더해요.
    - id: s-6024-01
      speaker: Willa
      english: I could probably make you one on my 3D printer.
      korean: 제 3D 프린터로 하나 만들어 드릴 수 있을 것 같아요.
    - id: s-6024-02
      speaker: Neighbor
      english: I thought those were only good for making toys.
      korean: 그건 장난감 만드는 데나 쓰는 줄 알았어요.
    - id: s-6024-03
      speaker: Willa
      english: You'd be surprised how often it comes in handy.
      korean: 얼마나 자주 요긴하게 쓰이는지 알면 놀라실걸요.
      notes:
        - phrase: comes in handy
          meaning: 요긴하게 쓰이다
          explanation: handy는 쓰기 편하다는 뜻이에요. 언젠가 쓸모 있을 물건에는 might come in handy라고 해요.
    - id: s-6024-04
      speaker: Neighbor
      english: Would you have to design it from scratch?
      korean: 처음부터 설계하셔야 하나요?
      notes:
        - phrase: from scratch
          meaning: 맨 처음부터
          explanation: 만들어진 재료나 틀 없이 시작한다는 뜻이에요. 요리에도 자주 써요.
    - id: s-6024-05
      speaker: Willa
      english: Someone has probably shared the file online already.
      korean: 아마 누가 벌써 인터넷에 파일을 올려 뒀을 거예요.
    - id: s-6024-06
      speaker: Neighbor
      english: Won't the plastic melt in all that hot water?
      korean: 그 뜨거운 물에 플라스틱이 녹지 않을까요?
    - id: s-6024-07
      speaker: Willa
      english: I'll use a kind that handles heat, and I'll print a spare.
      korean: 열에 견디는 재료를 쓰고 여분도 하나 뽑을게요.

- id: d-6025
  level: B1
  topic: Technology
  title: The button has moved again
  voices: { Cyrus: male, Joanie: female }
  sentences:
    - id: s-6025-00
      speaker: Cyrus
      english: Ever since the update, I can't find anything in this app.
      spoken: Ever since the up-date, I can't find anything in this app.
      korean: 업데이트한 뒤로 이 앱에서 아무것도 못 찾겠어.
    - id: s-6025-01
      speaker: Joanie
      english: Swipe up from the bottom, and the menu will appear.
      korean: 아래에서 위로 밀면 메뉴가 나올 거야.
    - id: s-6025-02
      speaker: Cyrus
      english: Why change it just when I'd gotten the hang of it?
      korean: 왜 하필 겨우 익숙해졌을 때 바꾸는 거야?
      notes:
        - phrase: gotten the hang of
          meaning: 요령을 익혔다
          explanation: 몇 번 해 보면서 다루는 감을 잡았다는 뜻이에요.
    - id: s-6025-03
      speaker: Joanie
      english: Give it a week, and you won't remember the old one.
      korean: 일주일만 지나면 예전 건 기억도 안 날 거야.

- id: d-6026
  level: B1
  topic: Technology
  title: A phone that reads aloud
  voices: { Tobias: male, Anneke: female }
  sentences:
    - id: s-6026-00
      speaker: Anneke
      english: Can I ask how you use a touch screen without seeing it?
      korean: 화면을 보지 않고 어떻게 터치스크린을 쓰시는지 여쭤봐도 돼요?
    - id: s-6026-01
      speaker: Tobias
      english: Sure, it reads out whatever is under my finger.
      korean: 그럼요, 손가락 밑에 있는 건 뭐든 읽어 줘요.
      notes:
        - phrase: reads out
          meaning: 소리 내어 읽다
          explanation: out이 붙으면 남이 들을 수 있게 읽는다는 뜻이에요.
    - id: s-6026-02
      speaker: Tobias
      english: Let me take out my earphones so you can hear.
      korean: 들어 보실 수 있게 이어폰을 뺄게요.
    - id: s-6026-03
      speaker: Anneke
      english: That's so fast that I couldn't make out a single word.
      korean: 너무 빨라서 한마디도 못 알아들었어요.
      notes:
        - phrase: make out
          meaning: 겨우 알아듣다
          explanation: 흐릿한 소리나 글씨를 분간한다는 뜻으로 can't, couldn't와 자주 써요.
    - id: s-6026-04
      speaker: Tobias
      english: I've had fifteen years to get used to it.
      spoken: I've had fifteen years to get yoost to it.
      korean: 저는 15년을 써서 익숙하거든요.
    - id: s-6026-05
      speaker: Anneke
      english: Did you have to buy a special phone?
      korean: 특수한 폰을 사셔야 했어요?
    - id: s-6026-06
      speaker: Tobias
      english: No, it's built in, and yours has it too.
      korean: 아니요, 기본으로 들어 있고 그 폰에도 있어요.
      notes:
        - phrase: built in
          meaning: 기본으로 내장된
          explanation: 가구의 '빌트인'뿐 아니라 따로 설치할 필요 없는 기능에도 써요.
    - id: s-6026-07
      speaker: Anneke
      english: Does it work with the photos I post in our club chat?
      korean: 제가 동호회 채팅방에 올리는 사진에도 되나요?
    - id: s-6026-08
      speaker: Tobias
      english: Sometimes, but it usually gets the schedule all mixed up.
      korean: 될 때도 있지만 일정표는 대개 뒤죽박죽으로 읽어요.
    - id: s-6026-09
      speaker: Anneke
      english: I've been posting it as a picture all year, haven't I?
      korean: 제가 1년 내내 그걸 사진으로 올렸네요, 그렇죠?
    - id: s-6026-10
      speaker: Tobias
      english: If you typed it out, it would make a big difference.
      korean: 글로 쳐서 올려 주시면 큰 도움이 될 거예요.
      notes:
        - phrase: make a big difference
          meaning: 큰 도움이 되다
          explanation: 단순히 다르다는 게 아니라 결과가 눈에 띄게 달라진다는 뜻이에요.
    - id: s-6026-11
      speaker: Anneke
      english: I'll do that from now on, starting tonight.
      korean: 오늘 밤부터 앞으로는 그렇게 할게요.

- id: d-6027
  level: B1
  topic: Technology
  title: A drawer full of old cables
  voices: { Lynette: female, Hal: male }
  sentences:
    - id: s-6027-00
      speaker: Lynette
      english: Do we really need forty cables and six dead phones?
      korean: 케이블 마흔 개랑 안 켜지는 폰 여섯 대가 정말 필요해?
    - id: s-6027-01
      speaker: Hal
      english: The moment I throw one out, I'll need it.
      korean: 하나라도 버리는 순간 그게 필요해질 거야.
      notes:
        - phrase: The moment
          meaning: ~하는 순간
          explanation: 뒤에 문장을 바로 이어 as soon as처럼 써요. 미래 일이어도 현재형을 써요.
    - id: s-6027-02
      speaker: Lynette
      english: This one is for a camera we sold ten years ago.
      korean: 이건 10년 전에 판 카메라 거잖아.
    - id: s-6027-03
      speaker: Hal
      english: All right, but the phones can't just go in the trash.
      korean: 알았어, 근데 폰은 그냥 쓰레기통에 버리면 안 돼.
    - id: s-6027-04
      speaker: Hal
      english: The batteries can catch fire if they get crushed.
      korean: 배터리가 눌리면 불이 붙을 수 있거든.
      notes:
        - phrase: catch fire
          meaning: 불이 붙다
          explanation: 불붙는 물건이 주어예요. fire 앞에 관사를 쓰지 않아요.
    - id: s-6027-05
      speaker: Lynette
      english: The electronics store has a box where you can drop them off.
      korean: 전자 제품 매장에 갖다 넣을 수 있는 수거함이 있어.
    - id: s-6027-06
      speaker: Hal
      english: Let me hold on to one of each kind of cable, then.
      korean: 그럼 케이블은 종류별로 하나씩만 갖고 있을게.
      notes:
        - phrase: hold on to
          meaning: 버리지 않고 갖고 있다
          explanation: 나중에 쓸지 몰라서, 또는 정이 들어서 간직할 때 써요.
    - id: s-6027-07
      speaker: Lynette
      english: Whatever fits in this shoebox can stay.
      korean: 이 신발 상자에 들어가는 만큼은 둬도 돼.

- id: d-6028
  level: B1
  topic: Technology
  title: Why does a flashlight need my contacts?
  voices: { Zara: female, Otto: male }
  sentences:
    - id: s-6028-00
      speaker: Zara
      english: This flashlight app is asking for access to my contacts.
      korean: 이 손전등 앱이 내 연락처 접근 권한을 달래.
      notes:
        - phrase: access to
          meaning: ~에 대한 접근 권한
          explanation: 명사일 때는 to가 필요하고, 동사일 때는 access my contacts처럼 바로 이어요.
    - id: s-6028-01
      speaker: Otto
      english: There's no good reason for it to need that.
      korean: 그게 필요할 이유가 전혀 없는데.
    - id: s-6028-02
      speaker: Zara
      english: It won't even open unless I tap allow.
      korean: 허용을 안 누르면 열리지도 않아.
    - id: s-6028-03
      speaker: Otto
      english: Then uninstall it, since your phone already has a flashlight.
      korean: 그럼 삭제해, 폰에 손전등이 원래 있으니까.

- id: d-6029
  level: B1
  topic: Technology
  title: Connected to the wrong speaker
  voices: { Mrs. Abara: female, Finn: male, Gil: male-2 }
  sentences:
    - id: s-6029-00
      speaker: Finn
      english: It says I'm connected, but no sound is coming out.
      korean: 연결됐다고 뜨는데 소리가 안 나와.
    - id: s-6029-01
      speaker: Gil
      english: Try turning the volume all the way up.
      korean: 음량을 끝까지 올려 봐.
      notes:
        - phrase: all the way up
          meaning: 최대한 위로
          explanation: all the way는 '끝까지'예요. 창문을 다 내릴 때는 all the way down이라고 해요.
    - id: s-6029-02
      speaker: Finn
      english: I have, and there's still nothing. Is someone at the door?
      korean: 올렸는데 여전히 아무 소리도 안 나. 누가 왔나?
    - id: s-6029-03
      speaker: Mrs. Abara
      english: Sorry to bother you, but is one of you playing heavy metal?
      korean: 실례지만 두 분 중에 헤비메탈 트신 분 있나요?
    - id: s-6029-04
      speaker: Mrs. Abara
      english: It's been blasting out of my kitchen speaker for five minutes.
      korean: 5분째 저희 부엌 스피커에서 쾅쾅 울리고 있어요.
      notes:
        - phrase: blasting
          meaning: 쾅쾅 울리는
          explanation: 음악이 아주 크게 나올 때 써요. 에어컨을 세게 틀 때도 blast라고 해요.
    - id: s-6029-05
      speaker: Finn
      english: Oh no, I must have paired my phone with yours by mistake.
      korean: 이런, 제가 실수로 폰을 그 댁 스피커에 연결했나 봐요.
      notes:
        - phrase: paired
          meaning: 무선으로 연결했다
          explanation: 블루투스 기기 둘을 짝지을 때 pair A with B로 말해요.
    - id: s-6029-06
      speaker: Gil
      english: We have the same model, so we'll rename ours right away.
      korean: 모델이 같아서 그러니 저희 것 이름을 바로 바꿀게요.
    - id: s-6029-07
      speaker: Mrs. Abara
      english: I'd appreciate it if you pressed stop first.
      korean: 정지부터 눌러 주시면 고맙겠어요.

- id: d-6030
  level: B1
  topic: Technology
  title: Five minutes in virtual reality
  voices: { Staff: male, Odile: female }
  sentences:
    - id: s-6030-00
      speaker: Staff
      english: Have you ever worn a virtual reality headset before?
      korean: 가상 현실 헤드셋을 써 보신 적 있으세요?
    - id: s-6030-01
      speaker: Odile
      english: No, never. Everything looks a little blurry right now.
      korean: 한 번도 없고, 지금은 전부 좀 흐릿하게 보여요.
      notes:
        - phrase: blurry
          meaning: 초점이 안 맞아 흐릿한
          explanation: 흔들린 사진이나 뿌연 시야에 써요. 날씨가 흐린 것은 cloudy예요.
    - id: s-6030-02
      speaker: Staff
      english: Turn the dial on the back until the words come into focus.
      korean: 글자가 또렷해질 때까지 뒤쪽 다이얼을 돌려 보세요.
    - id: s-6030-03
      speaker: Odile
      english: Oh my goodness, I'm standing on the roof of a building!
      korean: 세상에, 제가 건물 옥상에 서 있어요!
    - id: s-6030-04
      speaker: Staff
      english: When you're ready, try walking over to the edge.
      korean: 준비되시면 가장자리까지 걸어가 보세요.
    - id: s-6030-05
      speaker: Odile
      english: I know I'm on a carpet, but my legs refuse to move.
      korean: 카펫 위에 있는 걸 아는데도 다리가 움직이질 않아요.
      notes:
        - phrase: refuse to move
          meaning: 도무지 움직이지 않다
          explanation: 몸이나 기계에 refuse를 쓰면 말을 안 듣는다는 느낌이 나요.
    - id: s-6030-06
      speaker: Staff
      english: That's normal, because your brain believes whatever your eyes tell it.
      korean: 뇌는 눈이 알려 주는 대로 믿기 때문에 그게 정상이에요.
    - id: s-6030-07
      speaker: Odile
      english: Actually, I'm starting to feel a little dizzy.
      korean: 저기, 좀 어지러워지기 시작하는데요.
    - id: s-6030-08
      speaker: Staff
      english: Then let's stop, since it only gets worse if you push through.
      korean: 참고 계속하면 더 심해지기만 하니까 그만하죠.
      notes:
        - phrase: push through
          meaning: 참고 계속하다
          explanation: 통증이나 피로를 견디며 끝까지 밀고 나간다는 뜻이에요.
    - id: s-6030-09
      speaker: Odile
      english: Do you have anything I could try while sitting down?
      korean: 앉아서 해 볼 수 있는 건 없나요?
    - id: s-6030-10
      speaker: Staff
      english: There's a quiet one with whales, once you've rested a little.
      korean: 좀 쉬시고 나면 고래가 나오는 잔잔한 게 하나 있어요.

- id: d-6031
  level: B1
  topic: Technology
  title: Two people in one document
  voices: { Hattie: female, Bo: male }
  sentences:
    - id: s-6031-00
      speaker: Hattie
      english: The paragraph I just wrote disappeared right in front of me.
      korean: 방금 쓴 문단이 눈앞에서 사라졌어.
    - id: s-6031-01
      speaker: Bo
      english: That might have been me. I thought I was editing my own copy.
      korean: 내가 그랬을지도 몰라. 내 사본을 고치고 있는 줄 알았어.
    - id: s-6031-02
      speaker: Hattie
      english: It's a shared document, so we see each other's changes in real time.
      korean: 공유 문서라서 서로 고치는 게 실시간으로 보여.
      notes:
        - phrase: in real time
          meaning: 실시간으로
          explanation: 명사 앞에서는 real-time updates처럼 in 없이 써요.
    - id: s-6031-03
      speaker: Bo
      english: I'm sorry. Will you have to write it all over again?
      korean: 미안해. 처음부터 다시 써야 해?
    - id: s-6031-04
      speaker: Hattie
      english: Not if you hit undo before you type anything else.
      korean: 네가 다른 걸 치기 전에 실행 취소를 누르면 안 그래도 돼.
      notes:
        - phrase: undo
          meaning: 실행 취소
          explanation: 방금 한 동작을 되돌리는 기능이에요. 취소한 것을 다시 하는 건 redo예요.
    - id: s-6031-05
      speaker: Bo
      english: Okay, it's back. How should I suggest changes from now on?
      korean: 됐다, 돌아왔어. 앞으로 고칠 부분은 어떻게 제안하면 돼?
    - id: s-6031-06
      speaker: Hattie
      english: Just highlight the sentence and leave a comment next to it.
      korean: 그냥 문장을 선택하고 옆에 댓글을 남겨.
