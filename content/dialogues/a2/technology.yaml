- id: d-5900
  level: A2
  topic: Technology
  title: A cracked screen
  voices: { Eunho: male, Technician: female }
  sentences:
    - id: s-5900-00
      speaker: Eunho
      english: I dropped my phone on the stairs this morning.
      korean: 오늘 아침에 계단에서 폰을 떨어뜨렸어요.
    - id: s-5900-01
      speaker: Technician
      english: Oh, the screen is badly cracked.
      korean: 아, 액정에 금이 심하게 갔네요.
      notes:
        - phrase: cracked
          meaning: 금이 간
          explanation: "'액정이 깨졌다'는 보통 The screen is cracked라고 해요. LCD라는 말은 잘 안 써요."
    - id: s-5900-02
      speaker: Technician
      english: Does it still turn on?
      korean: 전원은 아직 켜지나요?
    - id: s-5900-03
      speaker: Eunho
      english: Yes, but the bottom half doesn't work.
      korean: 네, 그런데 아래쪽 절반이 안 돼요.
    - id: s-5900-04
      speaker: Technician
      english: Then we need to replace the whole screen.
      korean: 그럼 액정을 통째로 교체해야 해요.
      notes:
        - phrase: replace
          meaning: 교체하다
          explanation: 고장 난 부품을 새것으로 갈 때 써요. 고쳐서 쓰는 것은 repair예요.
    - id: s-5900-05
      speaker: Eunho
      english: How much will that cost?
      korean: 비용이 얼마나 들까요?
    - id: s-5900-06
      speaker: Technician
      english: It's a hundred and twenty dollars for this model.
      korean: 이 모델은 120달러예요.
    - id: s-5900-07
      speaker: Eunho
      english: Will I lose my photos?
      korean: 사진이 날아가나요?
      notes:
        - phrase: lose my photos
          meaning: 사진이 날아가다
          explanation: 데이터가 '날아가다'는 사람을 주어로 해서 lose로 말해요.
    - id: s-5900-08
      speaker: Technician
      english: No, everything will stay on the phone.
      korean: 아니요, 전부 폰에 그대로 남아요.
    - id: s-5900-09
      speaker: Eunho
      english: Good. When can I pick it up?
      korean: 다행이네요. 언제 찾으러 오면 돼요?
      notes:
        - phrase: pick it up
          meaning: 맡긴 것을 찾다
          explanation: 맡긴 물건을 '찾는' 것은 find가 아니에요. 세탁물이나 약을 찾을 때도 써요.
    - id: s-5900-10
      speaker: Technician
      english: It'll be ready by four o'clock.
      korean: 4시까지는 다 될 거예요.

- id: d-5901
  level: A2
  topic: Technology
  title: An update at the worst time
  voices: { Greta: female, Amir: male }
  sentences:
    - id: s-5901-00
      speaker: Greta
      english: Why aren't you ready for the online class?
      korean: 왜 온라인 수업 준비가 안 됐어?
    - id: s-5901-01
      speaker: Amir
      english: My laptop started updating, and it's stuck at nine percent.
      korean: 노트북이 업데이트를 시작했는데 9퍼센트에서 멈췄어.
      notes:
        - phrase: stuck at
          meaning: ~에서 멈춘
          explanation: 진행률이 더 올라가지 않을 때 멈춘 숫자를 at 뒤에 말해요.

- id: d-5902
  level: A2
  topic: Technology
  title: No room for one more photo
  voices: { Lucia: female, Brett: male }
  sentences:
    - id: s-5902-00
      speaker: Lucia
      english: My phone says the storage is full.
      korean: 폰에 저장 공간이 꽉 찼다고 떠.
      notes:
        - phrase: My phone says
          meaning: 폰에 ~라고 뜨다
          explanation: 화면에 문구가 '뜬다'고 할 때는 기기를 주어로 say를 써요.
    - id: s-5902-01
      speaker: Brett
      english: How many photos do you have?
      korean: 사진이 몇 장인데?
    - id: s-5902-02
      speaker: Lucia
      english: About eighteen thousand, mostly of my dog.
      korean: 만 8천 장쯤, 거의 우리 강아지 사진이야.
    - id: s-5902-03
      speaker: Brett
      english: You should delete some of them.
      korean: 좀 지워야겠다.
    - id: s-5902-04
      speaker: Lucia
      english: I can't. They're all different.
      korean: 못 지워. 다 다르단 말이야.
    - id: s-5902-05
      speaker: Brett
      english: Well, these games take up a lot of space.
      korean: 음, 이 게임들이 용량을 많이 차지하네.
      notes:
        - phrase: take up
          meaning: 차지하다
          explanation: 저장 공간에도, 가구가 차지하는 자리나 시간에도 써요.
    - id: s-5902-06
      speaker: Lucia
      english: Oh, I don't play those anymore.
      korean: 아, 그건 이제 안 해.
    - id: s-5902-07
      speaker: Brett
      english: Then let's get rid of them first.
      korean: 그럼 그것부터 없애자.
      notes:
        - phrase: get rid of
          meaning: 없애다
          explanation: 필요 없는 것을 치울 때 써요. rid of는 '리더브'처럼 이어져요.

- id: d-5903
  level: A2
  topic: Technology
  title: The internet is down at home
  voices: { Agent: female, Mr. Lim: male, Jay: male-2 }
  sentences:
    - id: s-5903-00
      speaker: Agent
      english: Thank you for calling. How can I help?
      korean: 전화 주셔서 감사합니다. 무엇을 도와드릴까요?
    - id: s-5903-01
      speaker: Mr. Lim
      english: Hi, our internet is down.
      korean: 안녕하세요, 집 인터넷이 안 돼요.
      notes:
        - phrase: is down
          meaning: 먹통이다
          explanation: 인터넷, 웹사이트, 전산망이 멈췄을 때 써요. 폰 같은 개인 기기에는 잘 안 써요.
    - id: s-5903-02
      speaker: Agent
      english: I'm sorry. When did the problem start?
      korean: 죄송합니다. 문제가 언제 시작됐나요?
    - id: s-5903-03
      speaker: Mr. Lim
      english: It stopped working about an hour ago.
      korean: 한 시간쯤 전에 끊겼어요.
      notes:
        - phrase: stopped working
          meaning: 작동을 멈췄다
          explanation: 잘되던 것이 갑자기 안 될 때 써요. stop 뒤의 -ing가 멈춘 동작이에요.
    - id: s-5903-04
      speaker: Mr. Lim
      english: And I have an important meeting at three.
      korean: 그리고 3시에 중요한 회의가 있어요.
    - id: s-5903-05
      speaker: Agent
      english: I understand. Let me check your area.
      korean: 알겠습니다. 고객님 지역을 확인해 볼게요.
    - id: s-5903-06
      speaker: Agent
      english: Everything looks fine on our end.
      korean: 저희 쪽에서는 다 정상으로 보여요.
      notes:
        - phrase: on our end
          meaning: 저희 쪽에서는
          explanation: 통화나 연결의 양쪽을 end라고 해요. 상대 쪽은 on your end예요.
    - id: s-5903-07
      speaker: Agent
      english: Could you look at your router for me?
      korean: 공유기를 좀 봐 주시겠어요?
      notes:
        - phrase: router
          meaning: 공유기
          explanation: 미국에서는 '라우터', 영국에서는 '루터'에 가깝게 읽어요.
    - id: s-5903-08
      speaker: Mr. Lim
      english: Is that the black box with the lights?
      korean: 불 들어오는 까만 상자 말인가요?
    - id: s-5903-09
      speaker: Agent
      english: That's right. What color are the lights?
      korean: 맞아요. 불이 무슨 색인가요?
    - id: s-5903-10
      speaker: Mr. Lim
      english: One is green, and one is blinking red.
      korean: 하나는 초록색이고 하나는 빨갛게 깜빡여요.
      notes:
        - phrase: blinking
          meaning: 깜빡이는
          explanation: 눈을 깜빡일 때 쓰는 blink를 불빛에도 써요.
    - id: s-5903-11
      speaker: Agent
      english: Okay, please unplug it for thirty seconds.
      korean: 네, 30초 동안 플러그를 뽑아 두세요.
      notes:
        - phrase: unplug
          meaning: 플러그를 뽑다
          explanation: 동사 앞의 un은 동작을 되돌린다는 뜻이에요. unlock, unpack도 같아요.
    - id: s-5903-12
      speaker: Mr. Lim
      english: I already tried that twice.
      korean: 그건 벌써 두 번 해 봤어요.
    - id: s-5903-13
      speaker: Agent
      english: Then let's check the cables on the back.
      korean: 그럼 뒷면의 선을 확인해 볼게요.
    - id: s-5903-14
      speaker: Mr. Lim
      english: Hold on, it's hard for me to reach.
      korean: 잠깐만요, 손이 잘 안 닿아서요.
      notes:
        - phrase: Hold on
          meaning: 잠깐만요
          explanation: 뭔가를 확인하느라 상대를 잠시 기다리게 할 때 해요. Hang on도 같은 뜻이에요.
    - id: s-5903-15
      speaker: Mr. Lim
      english: Jay, can you get under the desk?
      korean: 제이, 책상 밑에 좀 들어가 줄래?
    - id: s-5903-16
      speaker: Jay
      english: Sure, Dad. What am I looking for?
      korean: 네, 아빠. 뭘 찾으면 돼요?
    - id: s-5903-17
      speaker: Agent
      english: There should be a yellow cable.
      korean: 노란 선이 하나 있을 거예요.
      notes:
        - phrase: There should be
          meaning: ~이 있을 거예요
          explanation: 여기서 should는 의무가 아니라 정상이라면 그럴 거라는 예상이에요.
    - id: s-5903-18
      speaker: Agent
      english: It goes from the box to the wall.
      korean: 기계에서 벽으로 이어지는 선이에요.
    - id: s-5903-19
      speaker: Jay
      english: I found it, but it's lying on the floor.
      korean: 찾았는데 바닥에 떨어져 있어요.
    - id: s-5903-20
      speaker: Mr. Lim
      english: On the floor? How did that happen?
      korean: 바닥에? 어쩌다 그렇게 됐지?
    - id: s-5903-21
      speaker: Jay
      english: Didn't you clean under here after lunch?
      korean: 점심 드시고 이 밑에 청소하지 않으셨어요?
    - id: s-5903-22
      speaker: Mr. Lim
      english: Oh, maybe I pulled it out by accident.
      korean: 아, 내가 실수로 뽑았나 보다.
      notes:
        - phrase: by accident
          meaning: 실수로, 모르고
          explanation: 반대말인 '일부러'는 on purpose예요. 전치사가 서로 달라요.
    - id: s-5903-23
      speaker: Agent
      english: That happens a lot. Just push it back in.
      korean: 흔한 일이에요. 다시 꽂기만 하세요.
    - id: s-5903-24
      speaker: Jay
      english: Okay, I heard a click.
      korean: 네, 딸깍 소리가 났어요.
    - id: s-5903-25
      speaker: Agent
      english: Good. It'll take a minute to connect.
      korean: 좋아요. 연결되는 데 잠깐 걸릴 거예요.
    - id: s-5903-26
      speaker: Mr. Lim
      english: Do I have to pay for this call?
      korean: 이 상담은 요금을 내야 하나요?
    - id: s-5903-27
      speaker: Agent
      english: No, help over the phone is free.
      korean: 아니요, 전화 상담은 무료예요.
      notes:
        - phrase: over the phone
          meaning: 전화로
          explanation: 직접 만나서 하는 in person과 짝으로 알아 두면 좋아요.
    - id: s-5903-28
      speaker: Jay
      english: Dad, the red light just turned green.
      korean: 아빠, 빨간 불이 방금 초록색이 됐어요.
      notes:
        - phrase: turned green
          meaning: 초록색이 됐다
          explanation: turn 뒤에 색을 쓰면 그 색으로 변한다는 뜻이에요. 신호등에도 써요.
    - id: s-5903-29
      speaker: Agent
      english: Could you try opening a website?
      korean: 웹사이트를 한번 열어 보시겠어요?
    - id: s-5903-30
      speaker: Mr. Lim
      english: Yes, it's working again.
      korean: 네, 다시 되네요.
    - id: s-5903-31
      speaker: Agent
      english: Great. Do you need anything else today?
      korean: 잘됐네요. 더 필요하신 건 없으세요?
    - id: s-5903-32
      speaker: Mr. Lim
      english: No, that's all. My meeting starts in five minutes.
      korean: 네, 그게 다예요. 회의가 5분 뒤에 시작해요.
    - id: s-5903-33
      speaker: Agent
      english: Then I'll let you go. Good luck!
      korean: 그럼 이만 끊겠습니다. 회의 잘하세요!
      notes:
        - phrase: I'll let you go
          meaning: 이만 끊을게요
          explanation: 바쁜 상대를 더 붙잡지 않겠다며 통화를 부드럽게 끝내는 말이에요.

- id: d-5904
  level: A2
  topic: Technology
  title: Proving I'm not a robot
  voices: { Norma: female, Tyler: male }
  sentences:
    - id: s-5904-00
      speaker: Norma
      english: This website thinks I'm a robot.
      korean: 이 웹사이트가 나를 로봇인 줄 알아.
    - id: s-5904-01
      speaker: Tyler
      english: Just click all the pictures with a bus.
      korean: 버스가 있는 사진을 다 클릭하면 돼.
    - id: s-5904-02
      speaker: Norma
      english: This one has only a wheel. Does that count?
      korean: 이건 바퀴만 있는데. 이것도 쳐?
      notes:
        - phrase: Does that count
          meaning: 그것도 치나요?
          explanation: 여기서 count는 '세다'가 아니라 '인정되다'예요. 기준에 드는지 애매할 때 물어요.
    - id: s-5904-03
      speaker: Tyler
      english: Nobody knows. I failed twice yesterday.
      korean: 아무도 몰라. 나도 어제 두 번 틀렸어.

- id: d-5905
  level: A2
  topic: Technology
  title: The code that came too late
  voices: { Hank: male, Priya: female }
  sentences:
    - id: s-5905-00
      speaker: Hank
      english: I forgot my email password again.
      korean: 이메일 비밀번호를 또 잊어버렸어.
    - id: s-5905-01
      speaker: Priya
      english: Click here, and you can reset it.
      korean: 여기 누르면 다시 설정할 수 있어.
      notes:
        - phrase: reset
          meaning: 재설정하다
          explanation: 잊어버려서 새로 만들 때는 reset, 알고 있는 것을 바꿀 때는 change를 주로 써요.
    - id: s-5905-02
      speaker: Hank
      english: It sent a code to my phone.
      korean: 내 폰으로 인증 번호를 보냈대.
      notes:
        - phrase: a code
          meaning: 인증 번호
          explanation: 정식으로는 verification code인데 대화에서는 code만으로 통해요.
    - id: s-5905-03
      speaker: Priya
      english: Good. Where's your phone?
      korean: 좋아. 폰은 어디 있어?
    - id: s-5905-04
      speaker: Hank
      english: I think I left it in the car.
      korean: 차에 두고 온 것 같아.
    - id: s-5905-05
      speaker: Priya
      english: The code is only good for three minutes.
      korean: 그 번호는 3분 동안만 유효해.
      notes:
        - phrase: good for three minutes
          meaning: 3분간 유효한
          explanation: good for 뒤에 기간이 오면 유효 기간이에요. 쿠폰이나 표에도 써요.
    - id: s-5905-06
      speaker: Hank
      english: But I parked two blocks away!
      korean: 근데 두 블록 떨어진 데 주차했는데!
    - id: s-5905-07
      speaker: Priya
      english: Go get it, and we'll ask for a new code.
      korean: 가서 가져와, 번호는 새로 받으면 돼.

- id: d-5906
  level: A2
  topic: Technology
  title: Moving everything to a new phone
  voices: { Clerk: male, Yvonne: female }
  sentences:
    - id: s-5906-00
      speaker: Clerk
      english: Here's your new phone. Shall I set it up?
      korean: 새 폰 여기 있습니다. 설정해 드릴까요?
      notes:
        - phrase: set it up
          meaning: 쓸 수 있게 설정하다
          explanation: "'세팅하다'는 영어로 set up이에요. '세리럽'처럼 이어서 말해요."
    - id: s-5906-01
      speaker: Yvonne
      english: Yes, please. I'm afraid of losing something.
      korean: 네, 부탁드려요. 뭐가 없어질까 봐 겁나요.
    - id: s-5906-02
      speaker: Clerk
      english: Did you bring your old one?
      korean: 쓰시던 폰 가져오셨어요?
    - id: s-5906-03
      speaker: Yvonne
      english: Here it is. It's seven years old.
      korean: 여기요. 7년 됐어요.
      notes:
        - phrase: seven years old
          meaning: 7년 된
          explanation: years old는 사람 나이뿐 아니라 물건이나 건물에도 써요.
    - id: s-5906-04
      speaker: Clerk
      english: Wow, you took good care of it.
      korean: 와, 관리를 잘하셨네요.
    - id: s-5906-05
      speaker: Clerk
      english: I'll put the two phones side by side.
      korean: 두 폰을 나란히 놓을게요.
      notes:
        - phrase: side by side
          meaning: 나란히
          explanation: 두 물건을 옆에 놓고 비교할 때도 자주 써요.
    - id: s-5906-06
      speaker: Yvonne
      english: Don't you need a cable?
      korean: 선은 필요 없어요?
    - id: s-5906-07
      speaker: Clerk
      english: No, everything moves over Wi-Fi.
      korean: 네, 전부 와이파이로 옮겨져요.
    - id: s-5906-08
      speaker: Yvonne
      english: Even my contacts? I have four hundred.
      korean: 연락처도요? 400개나 되는데요.
      notes:
        - phrase: contacts
          meaning: 연락처
          explanation: 폰에 저장된 사람 목록이에요. 문맥에 따라 콘택트렌즈를 뜻하기도 해요.
    - id: s-5906-09
      speaker: Clerk
      english: Yes, and your photos and apps, too.
      korean: 네, 사진과 앱도요.
    - id: s-5906-10
      speaker: Yvonne
      english: What about my voice messages?
      korean: 음성 메시지는요?
    - id: s-5906-11
      speaker: Yvonne
      english: One is from my father, and he passed away.
      korean: 아버지가 남기신 게 하나 있는데, 돌아가셨거든요.
      notes:
        - phrase: passed away
          meaning: 돌아가셨다
          explanation: died를 부드럽게 이르는 말이에요. 윗사람이 아니어도 쓸 수 있어요.
    - id: s-5906-12
      speaker: Clerk
      english: I'm sorry. Let's save that one first.
      korean: 그러셨군요. 그것부터 저장하죠.
    - id: s-5906-13
      speaker: Clerk
      english: I'll send a copy to your email, just in case.
      korean: 혹시 모르니 이메일로도 사본을 보내 드릴게요.
      notes:
        - phrase: just in case
          meaning: 혹시 모르니까
          explanation: 만일에 대비해 하는 행동 뒤에 덧붙여요.
    - id: s-5906-14
      speaker: Yvonne
      english: That's very kind of you.
      korean: 정말 친절하시네요.
    - id: s-5906-15
      speaker: Clerk
      english: The rest will take about forty minutes.
      korean: 나머지는 40분쯤 걸릴 거예요.
    - id: s-5906-16
      speaker: Yvonne
      english: Can I keep the old phone?
      korean: 쓰던 폰은 제가 가져도 되나요?
    - id: s-5906-17
      speaker: Clerk
      english: Of course. Everything will stay on it.
      korean: 그럼요. 거기 있는 건 다 그대로 남아요.

- id: d-5907
  level: A2
  topic: Technology
  title: My phone changed the word
  voices: { Dario: male, Kim: female }
  sentences:
    - id: s-5907-00
      speaker: Dario
      english: Your text says you're cooking your brother tonight.
      korean: 네 문자에 오늘 밤 남동생을 요리한다고 돼 있는데.
    - id: s-5907-01
      speaker: Kim
      english: What? I meant burgers!
      korean: 뭐? 버거라고 쓰려던 거야!
      notes:
        - phrase: I meant
          meaning: ~라고 하려던 거야
          explanation: 잘못 말하거나 쓴 것을 바로잡을 때 써요. meant는 '멘트'로 읽어요.
    - id: s-5907-02
      speaker: Kim
      english: Autocorrect keeps changing my words.
      korean: 자동 수정이 자꾸 내 말을 바꿔.
      notes:
        - phrase: keeps changing
          meaning: 자꾸 바꾸다
          explanation: keep 뒤에 -ing를 쓰면 같은 일이 되풀이된다는 뜻이라 불평할 때 잘 어울려요.
    - id: s-5907-03
      speaker: Dario
      english: In that case, I'll come at six.
      korean: 그렇다면 6시에 갈게.

- id: d-5908
  level: A2
  topic: Technology
  title: Finding a phone on the map
  voices: { Selma: female, Jun: male, Waiter: male-2 }
  sentences:
    - id: s-5908-00
      speaker: Selma
      english: My phone isn't in my bag!
      korean: 가방에 내 폰이 없어!
    - id: s-5908-01
      speaker: Jun
      english: Calm down. We can find it with mine.
      korean: 진정해. 내 폰으로 찾을 수 있어.
    - id: s-5908-02
      speaker: Jun
      english: Sign in here, and look at the map.
      korean: 여기 로그인해서 지도를 봐.
      notes:
        - phrase: Sign in
          meaning: 로그인하다
          explanation: log in과 같은 뜻이에요. 회원 가입은 sign up이니 헷갈리지 마세요.
    - id: s-5908-03
      speaker: Selma
      english: The blue dot is on Oak Street.
      korean: 파란 점이 오크 거리에 있어.
    - id: s-5908-04
      speaker: Jun
      english: That's where we had lunch. I'll call them.
      korean: 우리가 점심 먹은 데잖아. 내가 전화해 볼게.
      notes:
        - phrase: That's where
          meaning: 거기가 ~한 곳이야
          explanation: place라는 말 없이 where 뒤에 한 일을 바로 이어요.
    - id: s-5908-05
      speaker: Waiter
      english: Oak Street Noodles, how can I help you?
      korean: 오크 거리 국숫집입니다, 무엇을 도와드릴까요?
    - id: s-5908-06
      speaker: Jun
      english: My friend left her phone there an hour ago.
      korean: 제 친구가 한 시간 전에 거기 폰을 두고 왔어요.
    - id: s-5908-07
      speaker: Waiter
      english: Sorry, I don't see one on the tables.
      korean: 죄송하지만 테이블 위에는 안 보이네요.
    - id: s-5908-08
      speaker: Selma
      english: Wait, I can make it play a sound.
      korean: 잠깐만요, 소리가 나게 할 수 있어요.
      notes:
        - phrase: make it play
          meaning: 소리 나게 하다
          explanation: make 뒤에 대상과 동사 원형을 써요. 사이에 to를 넣지 않아요.
    - id: s-5908-09
      speaker: Waiter
      english: Oh, I hear it! It fell behind the seat.
      korean: 아, 들려요! 의자 뒤로 떨어졌네요.
    - id: s-5908-10
      speaker: Waiter
      english: I'll keep it at the counter for you.
      korean: 계산대에 보관해 둘게요.
    - id: s-5908-11
      speaker: Selma
      english: We'll be there in ten minutes.
      korean: 10분 뒤에 도착할 거예요.

- id: d-5909
  level: A2
  topic: Technology
  title: Sixty tabs open
  voices: { Colby: male, Renee: female }
  sentences:
    - id: s-5909-00
      speaker: Colby
      english: My computer is so slow these days.
      korean: 요즘 컴퓨터가 너무 느려.
    - id: s-5909-01
      speaker: Colby
      english: Maybe it's time for a new one.
      korean: 새로 살 때가 됐나 봐.
      notes:
        - phrase: it's time for
          meaning: ~할 때가 되다
          explanation: for 뒤에는 명사가 와요. 동사를 쓰려면 it's time to buy처럼 말해요.
    - id: s-5909-02
      speaker: Renee
      english: Wait, how many tabs do you have open?
      korean: 잠깐, 탭을 몇 개나 열어 둔 거야?
    - id: s-5909-03
      speaker: Colby
      english: Around sixty. I'm going to read them later.
      korean: 예순 개쯤. 나중에 읽을 거야.
    - id: s-5909-04
      speaker: Renee
      english: And when did you last restart it?
      korean: 그리고 마지막으로 재부팅한 게 언제야?
      notes:
        - phrase: when did you last
          meaning: 마지막으로 언제 ~했어?
          explanation: last를 동사 바로 앞에 두면 '가장 최근에'라는 뜻이에요.
    - id: s-5909-05
      speaker: Colby
      english: Sometime last winter, I think.
      korean: 지난겨울 언젠가였던 것 같아.
    - id: s-5909-06
      speaker: Renee
      english: You don't need a new computer.
      korean: 새 컴퓨터는 필요 없어.
    - id: s-5909-07
      speaker: Renee
      english: Save the important pages and close the rest.
      korean: 중요한 페이지는 저장하고 나머지는 닫아.
      notes:
        - phrase: the rest
          meaning: 나머지
          explanation: "'휴식'의 rest와 철자는 같지만 the와 함께 '남은 것 전부'를 뜻해요."

- id: d-5910
  level: A2
  topic: Technology
  title: A very quiet day
  voices: { Abby: female, Mateo: male }
  sentences:
    - id: s-5910-00
      speaker: Abby
      english: I called you five times today!
      korean: 오늘 너한테 다섯 번이나 전화했어!
    - id: s-5910-01
      speaker: Mateo
      english: Really? My phone didn't ring at all.
      korean: 정말? 폰이 전혀 안 울렸는데.
    - id: s-5910-02
      speaker: Mateo
      english: Oh, it's still in airplane mode from last night.
      korean: 아, 어젯밤부터 계속 비행기 모드였네.
      notes:
        - phrase: in airplane mode
          meaning: 비행기 모드인
          explanation: mode 앞에는 in이나 on을 써요. 영국에서는 flight mode라고도 해요.
    - id: s-5910-03
      speaker: Abby
      english: Well, turn it off. I was worried.
      korean: 그럼 그거 꺼. 걱정했잖아.

- id: d-5911
  level: A2
  topic: Technology
  title: I deleted the wrong file
  voices: { Wendell: male, Sora: female }
  sentences:
    - id: s-5911-00
      speaker: Wendell
      english: Oh no, I just deleted my story!
      korean: 어떡해, 방금 내 소설을 지워 버렸어!
    - id: s-5911-01
      speaker: Sora
      english: The one for the writing contest?
      korean: 글쓰기 대회에 낼 그거?
    - id: s-5911-02
      speaker: Wendell
      english: Yes, I worked on it for three weeks.
      korean: 응, 3주 동안 작업한 건데.
      notes:
        - phrase: worked on
          meaning: ~을 작업했다
          explanation: 시간을 들여 만들거나 다듬는 대상을 on 뒤에 써요.
    - id: s-5911-03
      speaker: Sora
      english: Did you empty the trash?
      korean: 휴지통 비웠어?
      notes:
        - phrase: empty the trash
          meaning: 휴지통을 비우다
          explanation: empty를 동사로 써요. 집 쓰레기통에도 컴퓨터 휴지통에도 통해요.
    - id: s-5911-04
      speaker: Wendell
      english: No, I didn't touch anything.
      korean: 아니, 아무것도 안 건드렸어.
    - id: s-5911-05
      speaker: Sora
      english: Then it's probably still there.
      korean: 그럼 아마 아직 거기 있을 거야.
    - id: s-5911-06
      speaker: Sora
      english: What did you name the file?
      korean: 파일 이름을 뭐라고 했어?
    - id: s-5911-07
      speaker: Wendell
      english: I called it Really Final Two.
      korean: "'진짜 최종 2'라고 했어."
    - id: s-5911-08
      speaker: Sora
      english: Here it is. I'll drag it back out.
      korean: 여기 있네. 다시 끌어다 꺼낼게.
      notes:
        - phrase: drag
          meaning: 끌어서 옮기다
          explanation: 원래 무거운 것을 질질 끈다는 뜻이에요. 끌어다 놓는 동작은 drag and drop이에요.
    - id: s-5911-09
      speaker: Wendell
      english: All twenty pages are there!
      korean: 스무 쪽이 다 있어!
    - id: s-5911-10
      speaker: Sora
      english: Good. Now back it up somewhere safe.
      korean: 다행이다. 이제 안전한 데 백업해 둬.
      notes:
        - phrase: back it up
          meaning: 백업하다
          explanation: 동사일 때는 두 단어라서 it이 가운데 들어가요. 명사는 backup이에요.
    - id: s-5911-11
      speaker: Wendell
      english: I'm doing it right now.
      korean: 지금 바로 하고 있어.

- id: d-5912
  level: A2
  topic: Technology
  title: Coffee on the keyboard
  voices: { Ines: female, Repairman: male }
  sentences:
    - id: s-5912-00
      speaker: Ines
      english: I spilled coffee on my keyboard yesterday.
      korean: 어제 키보드에 커피를 쏟았어요.
      notes:
        - phrase: spilled
          meaning: 쏟았다
          explanation: 실수로 흘린 것은 spill, 일부러 따르는 것은 pour예요.
    - id: s-5912-01
      speaker: Repairman
      english: Was there any sugar in it?
      korean: 설탕이 들어 있었나요?
    - id: s-5912-02
      speaker: Ines
      english: Yes, and now the keys are sticky.
      korean: 네, 그래서 지금 키가 끈적거려요.
      notes:
        - phrase: sticky
          meaning: 끈적거리는
          explanation: 키나 버튼에 쓰면 눌렀을 때 잘 안 올라온다는 뜻도 돼요.
    - id: s-5912-03
      speaker: Repairman
      english: I can clean it for forty dollars.
      korean: 40달러에 청소해 드릴 수 있어요.
    - id: s-5912-04
      speaker: Ines
      english: But I only paid twenty-five for it.
      korean: 그런데 이거 25달러밖에 안 줬는데요.
    - id: s-5912-05
      speaker: Repairman
      english: Then it's not worth fixing.
      korean: 그럼 고칠 가치가 없네요.
      notes:
        - phrase: not worth fixing
          meaning: 고칠 가치가 없는
          explanation: worth 뒤에는 to fix가 아니라 fixing처럼 -ing 형태가 와요.
    - id: s-5912-06
      speaker: Ines
      english: You're right. I'll just get a new one.
      korean: 맞아요. 그냥 새로 살게요.

- id: d-5913
  level: A2
  topic: Technology
  title: Two hundred books in one hand
  voices: { Otis: male, Hyerin: female }
  sentences:
    - id: s-5913-00
      speaker: Otis
      english: Is that a tablet? It looks so gray.
      korean: 그거 태블릿이야? 화면이 온통 회색이네.
    - id: s-5913-01
      speaker: Hyerin
      english: No, it's an e-reader. It's only for books.
      korean: 아니, 전자책 단말기야. 책만 읽는 거야.
      notes:
        - phrase: e-reader
          meaning: 전자책 단말기
          explanation: 기기는 e-reader, 그 안에 든 책은 e-book이라고 구별해요.
    - id: s-5913-02
      speaker: Otis
      english: Don't your eyes get tired?
      korean: 눈 안 피곤해?
    - id: s-5913-03
      speaker: Hyerin
      english: Not really. The screen looks like paper.
      korean: 별로. 화면이 종이 같거든.
    - id: s-5913-04
      speaker: Otis
      english: How long does the battery last?
      korean: 배터리는 얼마나 가?
      notes:
        - phrase: last
          meaning: 지속되다
          explanation: 배터리가 '오래간다'고 할 때 go보다 동사 last를 써요.
    - id: s-5913-05
      speaker: Hyerin
      english: About a month. Here, hold it.
      korean: 한 달쯤. 자, 들어 봐.
    - id: s-5913-06
      speaker: Otis
      english: It's lighter than my wallet!
      korean: 내 지갑보다 가볍네!
    - id: s-5913-07
      speaker: Hyerin
      english: And there are two hundred books inside.
      korean: 그리고 안에 책이 200권 들어 있어.
    - id: s-5913-08
      speaker: Hyerin
      english: You can touch a word to look it up.
      korean: 단어를 누르면 뜻도 찾아볼 수 있어.
      notes:
        - phrase: look it up
          meaning: 찾아보다
          explanation: 사전이나 인터넷에서 정보를 찾을 때 써요. 물건을 찾을 때는 look for예요.
    - id: s-5913-09
      speaker: Otis
      english: That's nice, but I'd miss the smell of paper.
      korean: 좋긴 한데 난 종이 냄새가 그리울 거야.
    - id: s-5913-10
      speaker: Otis
      english: I think I'll stick with real books.
      korean: 난 그냥 종이책을 계속 볼래.
      notes:
        - phrase: stick with
          meaning: ~을 계속 쓰다
          explanation: 다른 선택지를 보고도 원래 것을 바꾸지 않을 때 써요.

- id: d-5914
  level: A2
  topic: Technology
  title: Just send a screenshot
  voices: { Dad: male, Noelle: female }
  sentences:
    - id: s-5914-00
      speaker: Dad
      english: There's a strange message on my phone.
      korean: 내 폰에 이상한 메시지가 떴구나.
    - id: s-5914-01
      speaker: Noelle
      english: Can you take a screenshot and send it?
      korean: 화면 캡처해서 보내 주실래요?
      notes:
        - phrase: take a screenshot
          meaning: 화면을 캡처하다
          explanation: 일상 영어에서는 capture보다 이 표현을 훨씬 많이 써요.
    - id: s-5914-02
      speaker: Dad
      english: I don't know how to do that.
      korean: 그걸 어떻게 하는지 몰라.
    - id: s-5914-03
      speaker: Noelle
      english: Press both side buttons at the same time.
      korean: 옆 버튼 두 개를 동시에 누르세요.
    - id: s-5914-04
      speaker: Dad
      english: Okay, I think I took eleven.
      korean: 그래, 열한 장 찍은 것 같다.

- id: d-5915
  level: A2
  topic: Technology
  title: A phone that never stops buzzing
  voices: { Tomas: male, Bridget: female }
  sentences:
    - id: s-5915-00
      speaker: Tomas
      english: Your phone buzzed ten times during dinner.
      korean: 저녁 먹는 동안 네 폰이 열 번이나 울렸어.
      notes:
        - phrase: buzzed
          meaning: 진동이 울렸다
          explanation: 벌이 윙윙대는 소리를 뜻하는 말로, 폰 진동에도 써요.
    - id: s-5915-01
      speaker: Bridget
      english: Sorry, it's mostly ads from shopping apps.
      korean: 미안, 거의 쇼핑 앱 광고야.
    - id: s-5915-02
      speaker: Tomas
      english: Why don't you turn off the notifications?
      korean: 알림을 끄지 그래?
      notes:
        - phrase: notifications
          meaning: 앱 알림
          explanation: 앱 '알림'은 alarm이 아니에요. alarm은 기상 알람이나 경보를 말해요.
    - id: s-5915-03
      speaker: Bridget
      english: I don't want to miss my sister's messages.
      korean: 언니 메시지를 놓치기 싫어서.
    - id: s-5915-04
      speaker: Tomas
      english: You can choose for each app.
      korean: 앱마다 따로 고를 수 있어.
    - id: s-5915-05
      speaker: Tomas
      english: Go to settings, and scroll down.
      korean: 설정에 들어가서 아래로 내려 봐.
      notes:
        - phrase: Go to settings
          meaning: 설정에 들어가다
          explanation: 메뉴나 사이트에 '들어가다'는 enter보다 go to가 자연스러워요.
    - id: s-5915-06
      speaker: Bridget
      english: Wow, forty apps are turned on.
      korean: 와, 앱이 마흔 개나 켜져 있네.
    - id: s-5915-07
      speaker: Bridget
      english: I'll keep only calls and messages.
      korean: 전화랑 메시지만 남길래.

- id: d-5916
  level: A2
  topic: Technology
  title: Why do I have rabbit ears?
  voices: { Mr. Soto: male, Jenna: female, Wei: male-2 }
  sentences:
    - id: s-5916-00
      speaker: Jenna
      english: Good morning, Mr. Soto. Can you see yourself?
      korean: 안녕하세요, 소토 선생님. 본인 화면 보이세요?
    - id: s-5916-01
      speaker: Mr. Soto
      english: No, why? Is my camera off?
      korean: 아니요, 왜요? 제 카메라가 꺼져 있나요?
    - id: s-5916-02
      speaker: Wei
      english: It's on, but you have rabbit ears.
      korean: 켜져 있는데 토끼 귀가 달려 있어요.
    - id: s-5916-03
      speaker: Mr. Soto
      english: Oh dear, my daughter used this laptop last night.
      korean: 이런, 어젯밤에 딸이 이 노트북을 썼어요.
      notes:
        - phrase: Oh dear
          meaning: 이런
          explanation: 가볍게 당황하거나 걱정될 때 하는 점잖은 감탄사예요.
    - id: s-5916-04
      speaker: Mr. Soto
      english: How do I make them go away?
      korean: 이걸 어떻게 없애죠?
      notes:
        - phrase: go away
          meaning: 사라지다
          explanation: 사람에게 하면 '저리 가'지만 문제나 통증에 쓰면 '없어지다'예요.
    - id: s-5916-05
      speaker: Jenna
      english: Click the little arrow next to the camera.
      korean: 카메라 옆에 있는 작은 화살표를 누르세요.
    - id: s-5916-06
      speaker: Mr. Soto
      english: I see a lot of small pictures.
      korean: 작은 그림이 많이 보여요.
    - id: s-5916-07
      speaker: Jenna
      english: Choose the first one in the top left corner.
      korean: 왼쪽 위 구석에 있는 첫 번째 것을 고르세요.
      notes:
        - phrase: top left corner
          meaning: 왼쪽 위 구석
          explanation: 우리말과 반대로 위아래를 먼저, 좌우를 나중에 말해요.
    - id: s-5916-08
      speaker: Wei
      english: Now you're a potato, sir.
      korean: 선생님, 이제 감자가 되셨어요.
    - id: s-5916-09
      speaker: Mr. Soto
      english: Sorry, I clicked the wrong one. How about now?
      korean: 미안해요, 잘못 눌렀네요. 지금은 어때요?
      notes:
        - phrase: the wrong one
          meaning: 엉뚱한 것
          explanation: "'잘못 누르다'처럼 대상을 틀렸을 때는 명사 앞에 wrong을 붙여요."
    - id: s-5916-10
      speaker: Jenna
      english: You're back to normal.
      korean: 원래대로 돌아오셨어요.
    - id: s-5916-11
      speaker: Mr. Soto
      english: Good. Please open your books to page ten.
      korean: 좋아요. 책 10쪽을 펴세요.

- id: d-5917
  level: A2
  topic: Technology
  title: Too hot to charge
  voices: { Keiko: female, Darren: male }
  sentences:
    - id: s-5917-00
      speaker: Keiko
      english: My phone won't charge, and it's really hot.
      korean: 폰이 충전이 안 되고 엄청 뜨거워.
      notes:
        - phrase: won't charge
          meaning: 도무지 충전이 안 되다
          explanation: 물건에 won't를 쓰면 미래가 아니라 아무리 해도 안 된다는 뜻일 때가 많아요.
    - id: s-5917-01
      speaker: Darren
      english: You left it in the sun all afternoon.
      korean: 오후 내내 햇볕에 놔뒀잖아.
    - id: s-5917-02
      speaker: Keiko
      english: Should I put it in the fridge?
      korean: 냉장고에 넣을까?
    - id: s-5917-03
      speaker: Darren
      english: No, just let it cool down in the shade.
      korean: 아니, 그냥 그늘에서 식게 둬.

- id: d-5918
  level: A2
  topic: Technology
  title: Asking a chatbot about dinner
  voices: { Marla: female, Isaac: male }
  sentences:
    - id: s-5918-00
      speaker: Marla
      english: There's nothing to eat in this house.
      korean: 집에 먹을 게 하나도 없네.
    - id: s-5918-01
      speaker: Isaac
      english: Let's ask the chatbot for an idea.
      korean: 챗봇한테 아이디어를 물어보자.
    - id: s-5918-02
      speaker: Marla
      english: Can it really help with cooking?
      korean: 그게 정말 요리도 도와줘?
      notes:
        - phrase: help with
          meaning: ~을 도와주다
          explanation: 돕는 일은 with 뒤에, 도움받는 사람은 help 바로 뒤에 써요.
    - id: s-5918-03
      speaker: Isaac
      english: Sure. Tell me what's in the fridge.
      korean: 그럼. 냉장고에 뭐 있는지 말해 봐.
    - id: s-5918-04
      speaker: Marla
      english: Three eggs, half an onion, and some leftover rice.
      korean: 달걀 세 개, 양파 반 개, 남은 밥 조금.
      notes:
        - phrase: leftover
          meaning: 먹고 남은
          explanation: 음식 이름 앞에 붙여요. 남은 음식 전체는 leftovers라고 해요.
    - id: s-5918-05
      speaker: Isaac
      english: Okay, I'm typing that in.
      korean: 좋아, 그걸 입력하고 있어.
    - id: s-5918-06
      speaker: Isaac
      english: It says we should make fried rice.
      korean: 볶음밥을 만들라고 하네.
    - id: s-5918-07
      speaker: Marla
      english: I didn't need a computer for that.
      korean: 그 정도는 컴퓨터 없어도 알겠다.
    - id: s-5918-08
      speaker: Marla
      english: We had fried rice twice this week.
      korean: 이번 주에 볶음밥 두 번 먹었잖아.
    - id: s-5918-09
      speaker: Isaac
      english: Then I'll ask for something different.
      korean: 그럼 다른 걸 알려 달라고 할게.
    - id: s-5918-10
      speaker: Isaac
      english: How about rice pancakes with cheese on top?
      korean: 치즈를 올린 밥전은 어때?
      notes:
        - phrase: on top
          meaning: 위에 얹어서
          explanation: 토핑을 말할 때 재료 뒤에 붙여요. the 없이 써요.
    - id: s-5918-11
      speaker: Marla
      english: That sounds good, but we're out of cheese.
      korean: 맛있겠는데 치즈가 다 떨어졌어.
      notes:
        - phrase: out of cheese
          meaning: 치즈가 떨어진
          explanation: 평소에 있던 것을 다 써서 없을 때 be out of로 말해요.
    - id: s-5918-12
      speaker: Isaac
      english: It says we can use kimchi instead.
      korean: 대신 김치를 써도 된대.
      notes:
        - phrase: instead
          meaning: 그 대신
          explanation: 문장 끝에서는 of 없이 써요. 뒤에 명사가 오면 instead of예요.
    - id: s-5918-13
      speaker: Marla
      english: How long will it take?
      korean: 얼마나 걸린대?
    - id: s-5918-14
      speaker: Isaac
      english: Fifteen minutes, and there are only four steps.
      korean: 15분이고, 네 단계밖에 안 돼.
    - id: s-5918-15
      speaker: Marla
      english: All right, let's give it a try.
      korean: 좋아, 한번 해 보자.
      notes:
        - phrase: give it a try
          meaning: 한번 해 보다
          explanation: 잘될지 몰라도 가볍게 시도할 때 써요. '기비러 트라이'처럼 이어져요.
    - id: s-5918-16
      speaker: Marla
      english: You read the steps, and I'll cut the onion.
      spoken: You reed the steps, and I'll cut the onion.
      korean: 네가 순서를 읽어 줘, 난 양파를 썰게.

- id: d-5919
  level: A2
  topic: Technology
  title: I didn't hear you come in
  voices: { Rhea: female, Gordon: male }
  sentences:
    - id: s-5919-00
      speaker: Rhea
      english: Gordon, I called your name three times!
      korean: 고든, 네 이름을 세 번이나 불렀어!
    - id: s-5919-01
      speaker: Gordon
      english: Oh, you scared me! When did you get home?
      korean: 아, 깜짝이야! 언제 집에 왔어?
      notes:
        - phrase: you scared me
          meaning: 깜짝 놀랐잖아
          explanation: 영어는 놀라게 한 사람을 주어로 말해요. '깜짝이야'에 딱 맞는 표현이에요.
    - id: s-5919-02
      speaker: Rhea
      english: Ten minutes ago. Are those new headphones?
      korean: 10분 전에. 그거 새 헤드폰이야?
    - id: s-5919-03
      speaker: Gordon
      english: Yes, they block out almost every sound.
      korean: 응, 소리를 거의 다 막아 줘.
      notes:
        - phrase: block out
          meaning: 차단하다
          explanation: 소리나 빛이 들어오지 못하게 할 때 써요.
    - id: s-5919-04
      speaker: Gordon
      english: Put them on and press this button.
      korean: 써 보고 이 버튼 눌러 봐.
    - id: s-5919-05
      speaker: Rhea
      english: Wow, I can't even hear the washing machine.
      korean: 와, 세탁기 소리도 안 들리네.
    - id: s-5919-06
      speaker: Gordon
      english: Okay, can I have them back now?
      korean: 자, 이제 돌려줄래?
      notes:
        - phrase: have them back
          meaning: 돌려받다
          explanation: Can I have로 시작하면 Give them back보다 훨씬 부드러워요.
    - id: s-5919-07
      speaker: Rhea
      english: Sorry, did you say something?
      korean: 미안, 뭐라고 했어?

- id: d-5920
  level: A2
  topic: Technology
  title: Before you sell that tablet
  voices: { Nadia: female, Pete: male }
  sentences:
    - id: s-5920-00
      speaker: Nadia
      english: Someone is buying my old tablet tomorrow.
      korean: 내일 누가 내 예전 태블릿을 사 가기로 했어.
    - id: s-5920-01
      speaker: Pete
      english: Did you erase everything on it?
      korean: 안에 있는 거 다 지웠어?
    - id: s-5920-02
      speaker: Nadia
      english: I deleted the photos. Isn't that enough?
      korean: 사진은 지웠어. 그거면 되지 않아?
    - id: s-5920-03
      speaker: Pete
      english: No, your email is still open here.
      korean: 안 돼, 여기 네 이메일이 아직 열려 있잖아.
    - id: s-5920-04
      speaker: Pete
      english: First, log out of all your accounts.
      korean: 먼저 계정에서 전부 로그아웃해.
      notes:
        - phrase: log out of
          meaning: ~에서 로그아웃하다
          explanation: 어디에서 나오는지 말할 때는 out 뒤에 of를 붙여요.
    - id: s-5920-05
      speaker: Nadia
      english: Okay, and what do I do after that?
      korean: 알았어, 그다음엔 뭘 해?
    - id: s-5920-06
      speaker: Pete
      english: Do a factory reset, and it'll be like new.
      korean: 초기화를 하면 새것처럼 될 거야.
      notes:
        - phrase: factory reset
          meaning: 공장 초기화
          explanation: 기기 '초기화'는 일상에서 initialize보다 reset이라고 해요.
    - id: s-5920-07
      speaker: Nadia
      english: I'm glad I told you first.
      korean: 너한테 먼저 말하길 잘했다.
      notes:
        - phrase: I'm glad I
          meaning: ~하길 잘했다
          explanation: 뒤에 과거형을 붙이면 자기가 한 일을 다행으로 여기는 말이 돼요.

- id: d-5921
  level: A2
  topic: Technology
  title: The words come too late
  voices: { Sunny: female, Caleb: male }
  sentences:
    - id: s-5921-00
      speaker: Sunny
      english: Can you turn on the subtitles?
      korean: 자막 좀 켜 줄래?
      notes:
        - phrase: subtitles
          meaning: 자막
          explanation: 보통 복수로 써요. 효과음까지 적어 주는 자막은 captions라고 해요.
    - id: s-5921-01
      speaker: Caleb
      english: Sure. English or Korean?
      korean: 그래. 영어, 한국어?
    - id: s-5921-02
      speaker: Sunny
      english: English, please. Wait, they're slower than the voices.
      korean: 영어로. 잠깐, 자막이 목소리보다 느리네.
    - id: s-5921-03
      speaker: Caleb
      english: I'll close the app and open it again.
      korean: 앱을 껐다가 다시 켜 볼게.

- id: d-5922
  level: A2
  topic: Technology
  title: The door lock is dead
  voices: { Minsu: male, Manager: female }
  sentences:
    - id: s-5922-00
      speaker: Minsu
      english: Hi, this is Minsu in apartment five.
      korean: 안녕하세요, 5호에 사는 민수예요.
    - id: s-5922-01
      speaker: Minsu
      english: I'm locked out, and the keypad won't light up.
      korean: 문이 잠겨서 못 들어가는데 키패드에 불이 안 들어와요.
      notes:
        - phrase: locked out
          meaning: 문이 잠겨 못 들어가는
          explanation: 집뿐 아니라 비밀번호를 틀려 계정에 못 들어갈 때도 써요.
    - id: s-5922-02
      speaker: Manager
      english: Did it make any strange sounds this week?
      korean: 이번 주에 이상한 소리가 나지 않았나요?
    - id: s-5922-03
      speaker: Minsu
      english: Yes, it played a little song every day.
      korean: 네, 매일 짧은 노래가 나왔어요.
    - id: s-5922-04
      speaker: Manager
      english: That was the low battery warning.
      korean: 그게 배터리 부족 경고였어요.
      notes:
        - phrase: low battery
          meaning: 배터리 부족
          explanation: 남은 양이 적을 때는 low를 써요. My battery is low처럼도 말해요.
    - id: s-5922-05
      speaker: Minsu
      english: Oh, I thought it was welcoming me home.
      korean: 아, 집에 왔다고 반겨 주는 줄 알았어요.
      notes:
        - phrase: I thought
          meaning: ~인 줄 알았다
          explanation: 잘못 알고 있던 것을 말할 때는 knew가 아니라 thought를 써요.
    - id: s-5922-06
      speaker: Minsu
      english: Do we have to break the lock?
      korean: 도어 록을 부숴야 하나요?
    - id: s-5922-07
      speaker: Manager
      english: No, buy a nine-volt battery at the corner store.
      korean: 아니요, 모퉁이 가게에서 9볼트 건전지를 사세요.
    - id: s-5922-08
      speaker: Manager
      english: Hold it against the two metal dots.
      korean: 그걸 금속 점 두 개에 대고 계세요.
      notes:
        - phrase: Hold it against
          meaning: ~에 대고 있다
          explanation: 여기서 against는 '반대'가 아니라 '맞닿게'라는 뜻이에요.
    - id: s-5922-09
      speaker: Minsu
      english: And then I enter my code?
      korean: 그러고 나서 비밀번호를 누르나요?
    - id: s-5922-10
      speaker: Manager
      english: Yes, and please change the inside batteries tonight.
      korean: 네, 그리고 안쪽 건전지는 오늘 밤에 갈아 주세요.

- id: d-5923
  level: A2
  topic: Technology
  title: Reading a label with the camera
  voices: { Vera: female, Anton: male }
  sentences:
    - id: s-5923-00
      speaker: Vera
      english: My aunt sent this cream from Japan.
      korean: 이모가 일본에서 이 크림을 보내 주셨어.
    - id: s-5923-01
      speaker: Vera
      english: But I can't read a word on it.
      korean: 근데 한 글자도 못 읽겠어.
    - id: s-5923-02
      speaker: Anton
      english: Open this app and point your camera at it.
      korean: 이 앱을 열고 카메라를 갖다 대 봐.
      notes:
        - phrase: point your camera at
          meaning: 카메라를 ~에 비추다
          explanation: point at은 손가락이나 물건이 그쪽을 향하게 한다는 뜻이에요.
    - id: s-5923-03
      speaker: Vera
      english: Wow, the words are turning into English!
      korean: 와, 글자가 영어로 바뀌고 있어!
      notes:
        - phrase: turning into
          meaning: ~으로 바뀌는
          explanation: 전혀 다른 것으로 변할 때 into 뒤에 결과를 말해요.
    - id: s-5923-04
      speaker: Anton
      english: Hold it still, or it can't read them.
      korean: 가만히 들고 있어, 안 그러면 못 읽어.
      notes:
        - phrase: Hold it still
          meaning: 움직이지 않게 들어
          explanation: 여기서 still은 '아직'이 아니라 '가만히'예요.
    - id: s-5923-05
      speaker: Vera
      english: It says it's for dry feet.
      korean: 건조한 발에 바르는 거래.
    - id: s-5923-06
      speaker: Anton
      english: Did you already use it?
      korean: 벌써 썼어?
    - id: s-5923-07
      speaker: Vera
      english: Yes, on my face, all week.
      korean: 응, 얼굴에, 일주일 내내.

- id: d-5924
  level: A2
  topic: Technology
  title: Too many emails from one store
  voices: { Lamar: male, Edie: female }
  sentences:
    - id: s-5924-00
      speaker: Lamar
      english: I bought socks once, and now they email me daily.
      korean: 양말 한 번 샀더니 이제 매일 이메일이 와.
    - id: s-5924-01
      speaker: Edie
      english: Just unsubscribe. The link is at the bottom.
      korean: 그냥 수신 거부해. 링크가 맨 아래에 있어.
      notes:
        - phrase: unsubscribe
          meaning: 수신을 거부하다
          explanation: 구독한다는 subscribe의 반대말로, 광고 메일 맨 아래에서 이 단어를 찾으면 돼요.
    - id: s-5924-02
      speaker: Lamar
      english: These tiny gray letters? I never noticed them.
      korean: 이 깨알 같은 회색 글씨? 있는 줄도 몰랐네.
    - id: s-5924-03
      speaker: Edie
      english: They make it hard to find on purpose.
      korean: 일부러 찾기 어렵게 해 놓는 거야.

- id: d-5925
  level: A2
  topic: Technology
  title: The first flight of a drone
  voices: { Aunt Bo: female, Ricky: male, Neighbor: male-2 }
  sentences:
    - id: s-5925-00
      speaker: Ricky
      english: Can I fly your drone, Aunt Bo?
      korean: 보 이모, 제가 드론 날려 봐도 돼요?
      notes:
        - phrase: fly your drone
          meaning: 드론을 날리다
          explanation: fly는 '날다'뿐 아니라 '날리다'도 돼요. 연을 날릴 때도 fly a kite예요.
    - id: s-5925-01
      speaker: Aunt Bo
      english: Okay, but stay away from the trees.
      korean: 그래, 하지만 나무 가까이는 가지 마.
      notes:
        - phrase: stay away from
          meaning: ~에 가까이 가지 않다
          explanation: 위험한 곳이나 몸에 나쁜 음식을 피하라고 할 때 써요.
    - id: s-5925-02
      speaker: Aunt Bo
      english: Push the left stick up slowly.
      korean: 왼쪽 스틱을 천천히 위로 밀어.
    - id: s-5925-03
      speaker: Ricky
      english: It's going up! I can see our roof!
      korean: 올라가요! 우리 집 지붕이 보여요!
    - id: s-5925-04
      speaker: Aunt Bo
      english: That's high enough. Now bring it back.
      korean: 그 정도 높이면 됐어. 이제 돌아오게 해.
      notes:
        - phrase: high enough
          meaning: 충분히 높은
          explanation: enough는 형용사 뒤에 놓아요. enough high라고 하지 않아요.
    - id: s-5925-05
      speaker: Ricky
      english: It's going the wrong way!
      korean: 엉뚱한 쪽으로 가요!
    - id: s-5925-06
      speaker: Aunt Bo
      english: Let go of both sticks!
      korean: 스틱 둘 다 놔!
      notes:
        - phrase: Let go of
          meaning: ~을 놓다
          explanation: 쥐고 있던 것에서 손을 뗀다는 뜻이에요. 내려놓는 것은 put down이에요.
    - id: s-5925-07
      speaker: Ricky
      english: Too late. It went over the fence.
      korean: 늦었어요. 울타리를 넘어갔어요.
    - id: s-5925-08
      speaker: Neighbor
      english: Excuse me, does this belong to you?
      korean: 실례지만 이거 그 댁 물건인가요?
      notes:
        - phrase: belong to
          meaning: ~의 것이다
          explanation: 물건을 주어로 하고 주인을 to 뒤에 말해요. Is this yours보다 조금 격식 있어요.
    - id: s-5925-09
      speaker: Neighbor
      english: It landed in my tomatoes.
      korean: 저희 토마토밭에 내려앉았어요.
    - id: s-5925-10
      speaker: Ricky
      english: I'm sorry. It was my first time.
      korean: 죄송해요. 처음 해 봤거든요.
    - id: s-5925-11
      speaker: Aunt Bo
      english: Did it damage anything?
      korean: 망가진 건 없나요?
    - id: s-5925-12
      speaker: Neighbor
      english: No, but is that a camera on the front?
      korean: 없어요, 그런데 앞에 달린 건 카메라인가요?
    - id: s-5925-13
      speaker: Aunt Bo
      english: Yes, but we weren't recording.
      korean: 네, 하지만 녹화하고 있지는 않았어요.
    - id: s-5925-14
      speaker: Neighbor
      english: Still, please don't fly it over my yard.
      korean: 그래도 저희 마당 위로는 날리지 말아 주세요.
      notes:
        - phrase: Still
          meaning: 그래도
          explanation: 문장 맨 앞에 쓰면 상대 말을 인정하면서도 내 입장은 그대로라는 뜻이에요.
    - id: s-5925-15
      speaker: Aunt Bo
      english: Of course. It won't happen again.
      korean: 그럼요. 다시는 이런 일 없을 거예요.
    - id: s-5925-16
      speaker: Aunt Bo
      english: Ricky, we'll practice in an open field next time.
      korean: 리키, 다음엔 탁 트인 들판에서 연습하자.

- id: d-5926
  level: A2
  topic: Technology
  title: Checking on the dog from the office
  voices: { Joy: female, Emmett: male }
  sentences:
    - id: s-5926-00
      speaker: Joy
      english: What are you watching on your lunch break?
      korean: 점심시간에 뭘 보고 계세요?
    - id: s-5926-01
      speaker: Emmett
      english: My living room. I bought a pet camera.
      korean: 우리 집 거실이요. 반려동물 카메라를 샀거든요.
    - id: s-5926-02
      speaker: Emmett
      english: Now I can check on my dog anytime.
      korean: 이제 언제든 강아지가 잘 있는지 볼 수 있어요.
      notes:
        - phrase: check on
          meaning: 잘 있는지 살피다
          explanation: check에 on을 붙이면 사람이나 동물의 안부를 살핀다는 뜻이 돼요.
    - id: s-5926-03
      speaker: Joy
      english: He's so cute. Is this live?
      spoken: He's so cute. Is this lighve?
      korean: 정말 귀엽네요. 이거 실시간이에요?
      notes:
        - phrase: live
          meaning: 실시간인
          explanation: 이 뜻일 때는 '리브'가 아니라 '라이브'로 읽어요.
    - id: s-5926-04
      speaker: Emmett
      english: Yes, and I can talk to him, too.
      korean: 네, 말도 걸 수 있어요.
    - id: s-5926-05
      speaker: Joy
      english: Is he allowed on the sofa?
      korean: 소파에 올라가도 되는 거예요?
      notes:
        - phrase: allowed on
          meaning: ~에 올라가도 되는
          explanation: be allowed 뒤에 장소를 바로 붙이면 거기 있어도 된다는 뜻이에요.
    - id: s-5926-06
      speaker: Emmett
      english: No, he isn't. Max, get down!
      korean: 아니요, 안 돼요. 맥스, 내려가!
    - id: s-5926-07
      speaker: Joy
      english: Poor thing, he's looking for you everywhere.
      korean: 가엾어라, 주인을 사방으로 찾고 있네요.

- id: d-5927
  level: A2
  topic: Technology
  title: A video too big to send
  voices: { Farid: male, Tess: female }
  sentences:
    - id: s-5927-00
      speaker: Farid
      english: I can't email the wedding video. It's too big.
      korean: 결혼식 영상을 이메일로 못 보내겠어. 용량이 너무 커.
      notes:
        - phrase: too big
          meaning: 용량이 너무 큰
          explanation: 파일은 '용량'에 해당하는 말 없이 big이나 large만으로 충분해요.
    - id: s-5927-01
      speaker: Tess
      english: Upload it and send me the link instead.
      korean: 그러지 말고 올린 다음에 링크를 보내 줘.
    - id: s-5927-02
      speaker: Farid
      english: Okay, but it says two hours left.
      korean: 알았어, 근데 두 시간 남았다고 뜨네.
    - id: s-5927-03
      speaker: Tess
      english: No hurry. I'll watch it tomorrow.
      korean: 급할 거 없어. 내일 볼게.

- id: d-5928
  level: A2
  topic: Technology
  title: No Wi-Fi in the bedroom
  voices: { Celine: female, Rob: male }
  sentences:
    - id: s-5928-00
      speaker: Celine
      english: Why are you sitting on the hall floor?
      korean: 왜 복도 바닥에 앉아 있어?
    - id: s-5928-01
      speaker: Rob
      english: The signal is too weak in my room.
      korean: 내 방은 신호가 너무 약해.
    - id: s-5928-02
      speaker: Rob
      english: I only get one bar in there.
      korean: 거기선 한 칸밖에 안 떠.
      notes:
        - phrase: one bar
          meaning: 신호 한 칸
          explanation: 신호 세기를 나타내는 '칸'은 막대 모양이라 bar라고 해요.
    - id: s-5928-03
      speaker: Celine
      english: That's strange. It was fine last month.
      korean: 이상하네. 지난달에는 괜찮았잖아.
    - id: s-5928-04
      speaker: Rob
      english: I know. Did anything change?
      korean: 그러게. 뭐 바뀐 거 있어?
      notes:
        - phrase: I know
          meaning: 그러게
          explanation: 안다고 잘난 체하는 말이 아니라 상대 말에 공감하는 맞장구로도 써요.
    - id: s-5928-05
      speaker: Celine
      english: Well, I moved the router because it was ugly.
      korean: 음, 공유기가 보기 싫어서 내가 옮겼어.
    - id: s-5928-06
      speaker: Rob
      english: Where did you put it?
      korean: 어디에 뒀는데?
    - id: s-5928-07
      speaker: Celine
      english: Inside a pretty metal box, behind the TV.
      korean: 텔레비전 뒤, 예쁜 철제 상자 안에.
    - id: s-5928-08
      speaker: Rob
      english: No wonder! The signal can't get through metal.
      korean: 어쩐지! 신호는 금속을 통과 못 해.
      notes:
        - phrase: No wonder
          meaning: 어쩐지
          explanation: 이유를 듣고 나니 이상할 게 없다는 뜻이에요.
    - id: s-5928-09
      speaker: Celine
      english: Oh, I had no idea.
      korean: 아, 전혀 몰랐어.
      notes:
        - phrase: had no idea
          meaning: 전혀 몰랐다
          explanation: didn't know보다 강해서 짐작조차 못 했다는 느낌이에요.
    - id: s-5928-10
      speaker: Celine
      english: Let's put it on top of the bookshelf.
      korean: 책장 위에 올려놓자.

- id: d-5929
  level: A2
  topic: Technology
  title: Which way to hold the phone
  voices: { Gwen: female, Uncle Al: male }
  sentences:
    - id: s-5929-00
      speaker: Gwen
      english: Can you film my speech, Uncle Al?
      korean: 앨 삼촌, 제 발표 좀 찍어 주실래요?
      notes:
        - phrase: film
          meaning: 영상을 찍다
          explanation: 필름을 쓰지 않는 폰 촬영에도 동사 film을 써요.
    - id: s-5929-01
      speaker: Uncle Al
      english: Sure. Do I hold the phone like this?
      korean: 그래. 폰을 이렇게 들면 되니?
    - id: s-5929-02
      speaker: Gwen
      english: Turn it sideways, so the whole stage fits.
      korean: 무대가 다 들어오게 가로로 돌리세요.
      notes:
        - phrase: sideways
          meaning: 가로로, 옆으로
          explanation: 폰을 눕혀 들라고 할 때 horizontal보다 쉽게 쓰는 말이에요.
    - id: s-5929-03
      speaker: Uncle Al
      english: But you'll look very small from here.
      korean: 그런데 여기서는 네가 아주 작게 나올 텐데.
    - id: s-5929-04
      speaker: Gwen
      english: You can zoom in with two fingers.
      korean: 두 손가락으로 확대하시면 돼요.
      notes:
        - phrase: zoom in
          meaning: 확대하다
          explanation: 반대로 멀리 보이게 줄이는 것은 zoom out이에요.
    - id: s-5929-05
      speaker: Uncle Al
      english: Oh, I see. When should I start?
      korean: 아, 그렇구나. 언제 시작하면 되니?
    - id: s-5929-06
      speaker: Gwen
      english: Start when they call my name.
      korean: 제 이름을 부르면 시작하세요.
    - id: s-5929-07
      speaker: Gwen
      english: And please don't clap while you're holding it.
      korean: 그리고 들고 계실 때 박수는 치지 마세요.

- id: d-5930
  level: A2
  topic: Technology
  title: The lights need an app now
  voices: { Visitor: female, Dean: male }
  sentences:
    - id: s-5930-00
      speaker: Visitor
      english: Dean, how do I turn off this lamp?
      korean: 딘, 이 스탠드 어떻게 꺼?
      notes:
        - phrase: lamp
          meaning: 스탠드
          explanation: 조명 '스탠드'는 lamp예요. stand라고 하면 받침대로 알아들어요.
    - id: s-5930-01
      speaker: Dean
      english: First, download the app and make an account.
      korean: 먼저 앱을 받아서 계정을 만들어.
    - id: s-5930-02
      speaker: Visitor
      english: I'm only staying for one night.
      korean: 나 하룻밤만 자고 가는데.
    - id: s-5930-03
      speaker: Dean
      english: Then just pull the plug.
      korean: 그럼 그냥 플러그를 뽑아.

- id: d-5931
  level: A2
  topic: Technology
  title: Old family photos on the phone
  voices: { Grandma: female, Nolan: male }
  sentences:
    - id: s-5931-00
      speaker: Grandma
      english: These old photos are starting to fade.
      korean: 이 옛날 사진들이 바래기 시작하는구나.
      notes:
        - phrase: fade
          meaning: 색이 바래다
          explanation: 색뿐 아니라 소리나 기억이 서서히 흐려질 때도 써요.
    - id: s-5931-01
      speaker: Nolan
      english: I can scan them with my phone.
      korean: 제 폰으로 스캔할 수 있어요.
    - id: s-5931-02
      speaker: Grandma
      english: Don't you need a big machine for that?
      korean: 그러려면 큰 기계가 있어야 하지 않니?
    - id: s-5931-03
      speaker: Nolan
      english: Not anymore. Just lay one flat on the table.
      korean: 이제는 아니에요. 한 장만 탁자에 평평하게 놓아 보세요.
      notes:
        - phrase: Not anymore
          meaning: 이제는 아니에요
          explanation: 예전에는 맞았지만 지금은 달라졌다고 짧게 답할 때 써요.
    - id: s-5931-04
      speaker: Grandma
      english: This is your grandfather on our wedding day.
      korean: 이건 우리 결혼식 날 네 할아버지란다.
    - id: s-5931-05
      speaker: Nolan
      english: Look, the app made the colors brighter.
      korean: 보세요, 앱이 색을 더 선명하게 해 줬어요.
    - id: s-5931-06
      speaker: Grandma
      english: Oh, I forgot his tie was blue.
      korean: 어머, 넥타이가 파란색이었던 걸 잊고 있었네.
    - id: s-5931-07
      speaker: Nolan
      english: Should I share it with the family?
      korean: 가족들한테 공유할까요?
      notes:
        - phrase: share it with
          meaning: ~와 공유하다
          explanation: 우리말로는 '~에게' 공유한다고 하지만 사람 앞에는 보통 with를 써요.
    - id: s-5931-08
      speaker: Grandma
      english: Yes, and then let's do the whole box.
      korean: 그래, 그러고 나서 상자에 있는 걸 다 하자꾸나.

- id: d-5932
  level: A2
  topic: Technology
  title: The printer wants blue ink
  voices: { Arlo: male, Jade: female }
  sentences:
    - id: s-5932-00
      speaker: Arlo
      english: The printer says it's out of blue ink.
      korean: 프린터에 파란 잉크가 없다고 떠.
    - id: s-5932-01
      speaker: Jade
      english: But your ticket is all in black.
      korean: 근데 네 표는 전부 검은색이잖아.
    - id: s-5932-02
      speaker: Arlo
      english: I know, but it still won't print.
      korean: 그러니까, 그런데도 출력이 안 돼.
    - id: s-5932-03
      speaker: Jade
      english: That doesn't make sense.
      korean: 그건 말이 안 되잖아.
      notes:
        - phrase: make sense
          meaning: 말이 되다
          explanation: 이치에 맞는다는 뜻이에요. 설명이 이해됐을 때는 That makes sense라고 해요.
    - id: s-5932-04
      speaker: Arlo
      english: And new ink costs more than the concert.
      korean: 게다가 새 잉크가 콘서트보다 비싸.
    - id: s-5932-05
      speaker: Jade
      english: Do you really need it on paper?
      korean: 꼭 종이로 있어야 해?
      notes:
        - phrase: on paper
          meaning: 종이로
          explanation: 재료로서의 paper는 셀 수 없어서 a를 붙이지 않아요.
    - id: s-5932-06
      speaker: Arlo
      english: Let me check. Oh, they accept mobile tickets.
      korean: 확인해 볼게. 아, 모바일 티켓도 받는대.
    - id: s-5932-07
      speaker: Jade
      english: Then just show them your phone.
      korean: 그럼 그냥 폰을 보여 줘.
