- id: d-3600
  level: B1
  topic: Health
  title: No antibiotics for a cold
  voices: { Grant: male, Doctor: female }
  sentences:
    - id: s-3600-00
      speaker: Grant
      english: I've had this cold for four days, so I was hoping to get some antibiotics.
      korean: 감기가 나흘째라서 항생제를 좀 받을까 하고요.
      notes:
        - phrase: I was hoping to
          meaning: ~했으면 해서요
          explanation: 과거진행형이지만 지금의 부탁이에요. I want보다 조심스럽게 들려요.
    - id: s-3600-01
      speaker: Doctor
      english: Your lungs sound clear, and you don't have a fever.
      korean: 폐 소리도 깨끗하고 열도 없으시네요.
    - id: s-3600-02
      speaker: Doctor
      english: This is a virus, so antibiotics won't make any difference.
      korean: 바이러스라서 항생제를 드셔도 소용이 없어요.
    - id: s-3600-03
      speaker: Grant
      english: But last time I took them, I got better in a week.
      korean: 그래도 지난번엔 먹고 일주일 만에 나았는데요.
    - id: s-3600-04
      speaker: Doctor
      english: And without them, you'll get better in about seven days.
      korean: 안 드셔도 7일 정도면 나으실 거예요.
    - id: s-3600-05
      speaker: Grant
      english: So I just have to wait it out?
      korean: 그럼 그냥 나을 때까지 버텨야 하나요?
      notes:
        - phrase: wait it out
          meaning: 끝날 때까지 버티다
          explanation: 감기나 폭풍처럼 시간이 지나야 끝나는 일에 써요.
    - id: s-3600-06
      speaker: Doctor
      english: Pretty much, though honey might help with the cough.
      korean: 거의 그렇죠. 기침에는 꿀이 도움이 될 수도 있고요.
      notes:
        - phrase: Pretty much
          meaning: 거의 그렇죠
          explanation: 상대의 말이 대체로 맞을 때 Yes 대신 쓰는 구어예요.
    - id: s-3600-07
      speaker: Grant
      english: What if it hasn't cleared up by next week?
      korean: 다음 주까지도 안 나으면요?
    - id: s-3600-08
      speaker: Doctor
      english: Then come back, or call sooner if you're short of breath.
      korean: 그럼 다시 오세요. 숨이 차면 그 전에라도 전화하시고요.

- id: d-3601
  level: B1
  topic: Health
  title: Coming down with something
  voices: { Imani: female, Joel: male }
  sentences:
    - id: s-3601-00
      speaker: Imani
      english: I've had chills all afternoon, and I think I'm coming down with something.
      korean: 오후 내내 으슬으슬한 게 몸살이 오려나 봐.
      notes:
        - phrase: coming down with something
          meaning: 병이 나려고 하다
          explanation: 아직 병명은 모르지만 몸살 기운이 느껴질 때 딱 맞는 말이에요.
    - id: s-3601-01
      speaker: Joel
      english: Then forget about the movie and go straight to bed.
      korean: 그럼 영화는 신경 쓰지 말고 바로 가서 자.

- id: d-3602
  level: B1
  topic: Health
  title: A night in the emergency room
  voices: { Doctor: female, Taeho: male, Brian: male-2 }
  sentences:
    - id: s-3602-00
      speaker: Doctor
      english: I'm Doctor Shah. What brings you in tonight?
      korean: 담당 의사 샤입니다. 오늘 밤엔 어디가 아파서 오셨어요?
      notes:
        - phrase: What brings you in
          meaning: 어떻게 오셨어요
          explanation: 진료를 시작하는 단골 질문이에요. Why did you come은 따지는 것처럼 들려요.
    - id: s-3602-01
      speaker: Taeho
      english: It's probably nothing, but my roommate made me come.
      korean: 별거 아닐 텐데 룸메이트가 억지로 데려왔어요.
    - id: s-3602-02
      speaker: Brian
      english: I found him lying on the kitchen floor, holding his stomach.
      korean: 부엌 바닥에 배를 움켜쥐고 누워 있더라고요.
    - id: s-3602-03
      speaker: Doctor
      english: That doesn't sound like nothing. When did the pain start?
      korean: 별거 아닌 게 아닌데요. 통증은 언제 시작됐나요?
    - id: s-3602-04
      speaker: Taeho
      english: This morning, right in the middle of my stomach.
      korean: 오늘 아침에 배 한가운데서요.
    - id: s-3602-05
      speaker: Taeho
      english: Since then, it's moved down to the right side.
      korean: 그 뒤로 오른쪽 아래로 옮겨 갔어요.
    - id: s-3602-06
      speaker: Doctor
      english: Is it there all the time, or does it come and go?
      korean: 계속 아프세요, 아니면 아프다 말다 하세요?
      notes:
        - phrase: come and go
          meaning: 있다 없다 하다
          explanation: 증상이 나타났다 사라지기를 반복할 때 써요. 순서를 바꾸지 않아요.
    - id: s-3602-07
      speaker: Taeho
      english: It never stops, and it gets worse when I walk.
      korean: 쉬지 않고 아프고, 걸으면 더 심해져요.
    - id: s-3602-08
      speaker: Doctor
      english: On a scale of one to ten, how bad is it?
      korean: 1부터 10까지로 치면 얼마나 아프세요?
      notes:
        - phrase: On a scale of
          meaning: ~의 척도로 치면
          explanation: 미국 병원에서는 통증을 숫자로 물어요. 10이 가장 심한 통증이에요.
    - id: s-3602-09
      speaker: Taeho
      english: I don't know, maybe a four or a five.
      korean: 글쎄요, 4나 5 정도요.
    - id: s-3602-10
      speaker: Brian
      english: He screamed every time the car hit a bump.
      korean: 차가 덜컹할 때마다 비명을 질렀어요.
    - id: s-3602-11
      speaker: Taeho
      english: All right, it's closer to an eight.
      korean: 알았어요, 8에 더 가까워요.
    - id: s-3602-12
      speaker: Doctor
      english: Have you been able to keep any food down?
      korean: 드신 걸 토하지는 않으셨어요?
      notes:
        - phrase: keep any food down
          meaning: 먹은 것을 토하지 않다
          explanation: 음식이 올라오지 않게 아래에 둔다는 그림이에요. can't와 자주 써요.
    - id: s-3602-13
      speaker: Taeho
      english: I haven't even wanted to eat since breakfast.
      korean: 아침 이후로는 먹고 싶은 생각도 안 들었어요.
    - id: s-3602-14
      speaker: Doctor
      english: I'm going to press gently, so tell me if it's tender.
      korean: 살살 눌러 볼 테니까 아프면 말씀하세요.
      notes:
        - phrase: tender
          meaning: 누르면 아픈
          explanation: 고기에 쓰면 '연한'이지만 몸에 쓰면 만질 때 아프다는 뜻이에요.
    - id: s-3602-15
      speaker: Taeho
      english: Right there! That's really sharp.
      korean: 바로 거기요! 찌르는 것처럼 아파요.
    - id: s-3602-16
      speaker: Doctor
      english: I suspect it's your appendix, so let's get a quick scan.
      korean: 맹장염이 의심되니까 얼른 촬영을 해 보죠.
    - id: s-3602-17
      speaker: Taeho
      english: What happens if that's what it is?
      korean: 만약 그게 맞으면 어떻게 되나요?
    - id: s-3602-18
      speaker: Doctor
      english: Then we'll most likely take it out tonight.
      korean: 그럼 아마 오늘 밤에 떼어 내게 될 거예요.
    - id: s-3602-19
      speaker: Taeho
      english: Can't it wait? I've got a job interview on Thursday.
      korean: 나중에 하면 안 되나요? 목요일에 면접이 있어요.
      notes:
        - phrase: Can't it wait
          meaning: 나중에 하면 안 되나요
          explanation: 일을 주어로 wait를 쓰면 미룰 수 있다는 뜻이 돼요.
    - id: s-3602-20
      speaker: Doctor
      english: If we wait, it could burst, and that's much more serious.
      korean: 미루다가는 터질 수 있고, 그러면 훨씬 심각해져요.
    - id: s-3602-21
      speaker: Brian
      english: I'll email them for you. I'm sure they'll understand.
      korean: 내가 대신 메일 보낼게. 분명 이해해 줄 거야.
    - id: s-3602-22
      speaker: Taeho
      english: To be honest, I've never had surgery before.
      korean: 솔직히 말하면 수술을 한 번도 받아 본 적이 없어요.
      notes:
        - phrase: had surgery
          meaning: 수술을 받았다
          explanation: 환자는 have surgery예요. do surgery라고 하면 집도한다는 뜻이 돼요.
    - id: s-3602-23
      speaker: Doctor
      english: It's natural to be scared, but our team does this every day.
      korean: 겁나는 게 당연해요. 하지만 저희 팀이 매일 하는 수술이에요.
    - id: s-3602-24
      speaker: Doctor
      english: You'll be asleep, and it takes about an hour.
      korean: 주무시는 동안 하고, 한 시간쯤 걸려요.
    - id: s-3602-25
      speaker: Taeho
      english: How long would I have to stay in the hospital?
      korean: 입원은 얼마나 해야 할까요?
    - id: s-3602-26
      speaker: Doctor
      english: If all goes well, you could be home tomorrow evening.
      korean: 다 순조로우면 내일 저녁에는 퇴원하실 수도 있어요.
    - id: s-3602-27
      speaker: Doctor
      english: Are you allergic to any medications that you know of?
      korean: 알고 계신 약물 알레르기가 있나요?
      notes:
        - phrase: that you know of
          meaning: 아는 범위에서
          explanation: 없다고 답할 때는 Not that I know of라고 해요.
    - id: s-3602-28
      speaker: Taeho
      english: Penicillin gave me a rash when I was little.
      korean: 어릴 때 페니실린 때문에 발진이 난 적이 있어요.
    - id: s-3602-29
      speaker: Doctor
      english: That's important, so I'll put it in your chart.
      korean: 중요한 내용이니 차트에 적어 둘게요.
    - id: s-3602-30
      speaker: Brian
      english: Do you want me to call your parents in Korea?
      korean: 한국에 계신 부모님께 전화드릴까?
    - id: s-3602-31
      speaker: Taeho
      english: Wait until we know for sure, or my mom will get on a plane.
      korean: 확실해질 때까지 기다려. 안 그러면 엄마 바로 비행기 타셔.
    - id: s-3602-32
      speaker: Taeho
      english: And you should go home and get some sleep.
      korean: 그리고 너는 집에 가서 좀 자.
    - id: s-3602-33
      speaker: Brian
      english: I'm not going anywhere. I'll be here when you wake up.
      korean: 아무 데도 안 가. 너 깰 때 옆에 있을게.

- id: d-3603
  level: B1
  topic: Health
  title: Out of refills
  voices: { Wanda: female, Pharmacist: male }
  sentences:
    - id: s-3603-00
      speaker: Wanda
      english: I'm calling to refill my blood pressure prescription.
      korean: 혈압약을 다시 타려고 전화드렸어요.
      notes:
        - phrase: refill
          meaning: 같은 처방으로 약을 다시 타다
          explanation: 미국 처방전에는 진료 없이 다시 탈 수 있는 횟수가 적혀 있어요.
    - id: s-3603-01
      speaker: Pharmacist
      english: It looks like you've used your last refill.
      korean: 다시 타실 수 있는 횟수를 다 쓰신 걸로 나오네요.
    - id: s-3603-02
      speaker: Pharmacist
      english: We'll have to contact your doctor, which can take two days.
      korean: 담당 의사에게 연락해야 하는데 이틀쯤 걸릴 수 있어요.
    - id: s-3603-03
      speaker: Wanda
      english: The trouble is, I ran out this morning.
      korean: 문제는 오늘 아침에 약이 다 떨어졌다는 거예요.
      notes:
        - phrase: ran out
          meaning: 다 떨어졌다
          explanation: 무엇이 떨어졌는지 밝히려면 뒤에 of를 붙여요.
    - id: s-3603-04
      speaker: Wanda
      english: Would it be dangerous to miss a couple of days?
      korean: 이틀쯤 거르면 위험할까요?
    - id: s-3603-05
      speaker: Pharmacist
      english: It's best not to stop this one suddenly.
      korean: 이 약은 갑자기 끊지 않는 게 좋아요.
    - id: s-3603-06
      speaker: Pharmacist
      english: I can give you three pills to tide you over.
      korean: 그동안 드실 수 있게 세 알을 먼저 드릴게요.
      notes:
        - phrase: tide you over
          meaning: 당분간 버티게 해 주다
          explanation: 약, 돈, 간식처럼 다음 것이 올 때까지 임시로 채워 주는 것에 써요.
    - id: s-3603-07
      speaker: Wanda
      english: That's a relief. I'll stop by on my way home.
      korean: 다행이네요. 집에 가는 길에 들를게요.

- id: d-3604
  level: B1
  topic: Health
  title: Diagnosed by the internet
  voices: { Colin: male, Maya: female }
  sentences:
    - id: s-3604-00
      speaker: Colin
      english: My eyelid's been twitching since Monday, so I looked it up.
      korean: 월요일부터 눈꺼풀이 계속 떨려서 검색해 봤어.
      notes:
        - phrase: twitching
          meaning: 파르르 떨리는
          explanation: 근육이 저절로 움찔하는 거예요. 추워서 떠는 것은 shiver예요.
    - id: s-3604-01
      speaker: Maya
      english: Oh no. What do you have this time?
      korean: 아이고. 이번엔 무슨 병이래?
    - id: s-3604-02
      speaker: Colin
      english: It's either stress or an extremely rare brain disease.
      korean: 스트레스 아니면 아주 희귀한 뇌 질환이래.
    - id: s-3604-03
      speaker: Maya
      english: And of course you went with the brain disease.
      korean: 그리고 넌 당연히 뇌 질환 쪽을 골랐겠지.
      notes:
        - phrase: went with
          meaning: ~쪽을 골랐다
          explanation: go with는 여러 선택지 중 하나로 정한다는 뜻이에요.
    - id: s-3604-04
      speaker: Colin
      english: Well, I have three of the twelve symptoms.
      korean: 증상 열두 개 중에 세 개나 맞는단 말이야.
    - id: s-3604-05
      speaker: Maya
      english: How much sleep have you been getting lately?
      korean: 요즘 잠은 얼마나 자는데?
    - id: s-3604-06
      speaker: Colin
      english: About four hours, because I stay up reading about my eyelid.
      korean: 네 시간쯤. 눈꺼풀에 대해 찾아보느라 늦게 자거든.
    - id: s-3604-07
      speaker: Maya
      english: Get some real sleep for a week, and then see how it is.
      korean: 일주일만 제대로 자 보고 어떤지 봐.
    - id: s-3604-08
      speaker: Maya
      english: If it doesn't go away, ask someone who went to medical school.
      korean: 그래도 안 없어지면 의대 나온 사람한테 물어보고.
      notes:
        - phrase: go away
          meaning: (증상이) 없어지다
          explanation: 통증이나 기침이 사라질 때 disappear보다 흔히 써요.

- id: d-3605
  level: B1
  topic: Health
  title: Can you spot me?
  voices: { Renee: female, Darius: male }
  sentences:
    - id: s-3605-00
      speaker: Renee
      english: Sorry to bother you, but could you spot me for one set?
      korean: 방해해서 죄송한데, 한 세트만 보조해 주실 수 있어요?
      notes:
        - phrase: spot me
          meaning: 운동을 보조해 주다
          explanation: 무거운 것을 들 때 다치지 않게 옆에서 봐 달라는 헬스장 표현이에요.
    - id: s-3605-01
      speaker: Darius
      english: Sure. How many are you going for?
      korean: 그럼요. 몇 개 하실 거예요?
    - id: s-3605-02
      speaker: Renee
      english: Five, but I've never lifted this much before.
      korean: 다섯 개요. 그런데 이 무게는 처음 들어 봐요.
    - id: s-3605-03
      speaker: Darius
      english: Okay, I won't touch the bar unless you ask me to.
      korean: 네, 말씀하시기 전에는 바에 손 안 댈게요.

- id: d-3606
  level: B1
  topic: Health
  title: The exercises nobody does
  voices: { Therapist: female, Norman: male }
  sentences:
    - id: s-3606-00
      speaker: Therapist
      english: Have you been doing your shoulder exercises at home?
      korean: 집에서 어깨 운동은 하고 계세요?
    - id: s-3606-01
      speaker: Norman
      english: I've been doing them on and off.
      korean: 하다 말다 하고 있어요.
      notes:
        - phrase: on and off
          meaning: 하다 말다
          explanation: 스위치를 켰다 껐다 하듯 꾸준하지 않다는 뜻이에요.
    - id: s-3606-02
      speaker: Therapist
      english: Judging by this arm, I'd say mostly off.
      korean: 팔 상태를 보니 안 하신 날이 더 많은 것 같은데요.
    - id: s-3606-03
      speaker: Norman
      english: They're so boring that I keep putting them off.
      korean: 너무 지루해서 자꾸 미루게 돼요.
    - id: s-3606-04
      speaker: Therapist
      english: I only see you for one hour a week.
      korean: 제가 봐 드리는 건 일주일에 한 시간뿐이에요.
    - id: s-3606-05
      speaker: Therapist
      english: If you want to play golf again, the rest is up to you.
      korean: 골프를 다시 치고 싶으시면 나머지는 본인 하시기에 달렸어요.
      notes:
        - phrase: up to you
          meaning: 본인에게 달린
          explanation: 결정이나 책임이 상대에게 있다고 할 때 써요.
    - id: s-3606-06
      speaker: Norman
      english: Is there any way to make it less of a chore?
      korean: 좀 덜 귀찮게 할 방법은 없을까요?
      notes:
        - phrase: a chore
          meaning: 귀찮은 일
          explanation: 원래 집안일을 뜻하지만 하기 싫은 일 전반에 써요.
    - id: s-3606-07
      speaker: Therapist
      english: What's something you do every day, no matter what?
      korean: 무슨 일이 있어도 매일 하시는 게 뭐예요?
    - id: s-3606-08
      speaker: Norman
      english: I watch a quiz show every evening at seven.
      korean: 저녁 일곱 시마다 퀴즈 프로그램을 봐요.
    - id: s-3606-09
      speaker: Therapist
      english: Then keep the band by the sofa and do them during the commercials.
      korean: 그럼 밴드를 소파 옆에 두고 광고 나올 때 하세요.

- id: d-3607
  level: B1
  topic: Health
  title: The fourth try at quitting
  voices: { Doctor: male, Sheila: female }
  sentences:
    - id: s-3607-00
      speaker: Doctor
      english: It says here that you'd like to quit smoking.
      korean: 여기 보니 담배를 끊고 싶다고 쓰셨네요.
      notes:
        - phrase: It says here
          meaning: 여기 ~라고 적혀 있다
          explanation: 서류나 표지판의 내용은 write가 아니라 say로 전해요.
    - id: s-3607-01
      speaker: Sheila
      english: I've tried three times, but I've never lasted more than a month.
      korean: 세 번 시도했는데 한 달을 넘겨 본 적이 없어요.
    - id: s-3607-02
      speaker: Doctor
      english: Most people need several tries. How did you do it before?
      korean: 대부분 여러 번 시도해요. 전에는 어떻게 하셨어요?
    - id: s-3607-03
      speaker: Sheila
      english: I threw away the pack and quit cold turkey.
      korean: 담뱃갑을 버리고 단번에 끊었어요.
      notes:
        - phrase: cold turkey
          meaning: 단번에 (끊는)
          explanation: 서서히 줄이거나 보조제를 쓰지 않고 갑자기 끊는 것을 말해요.
    - id: s-3607-04
      speaker: Doctor
      english: And what made you start up again?
      korean: 그러다 왜 다시 피우게 되셨어요?
    - id: s-3607-05
      speaker: Sheila
      english: I'd have a rough day and tell myself that one wouldn't hurt.
      korean: 힘든 날이면 한 대쯤은 괜찮겠지 했던 거죠.
    - id: s-3607-06
      speaker: Sheila
      english: Before I knew it, I was back to a pack a day.
      korean: 그러다 어느새 다시 하루 한 갑이 돼 있었고요.
      notes:
        - phrase: Before I knew it
          meaning: 어느새
          explanation: 알아차리기도 전에 일이 그렇게 되어 버렸다는 뜻이에요.
    - id: s-3607-07
      speaker: Doctor
      english: When are your cravings usually the strongest?
      korean: 보통 언제 제일 담배 생각이 나세요?
      notes:
        - phrase: cravings
          meaning: 강하게 당기는 욕구
          explanation: 담배뿐 아니라 특정 음식이 몹시 당길 때도 써요.
    - id: s-3607-08
      speaker: Sheila
      english: With my morning coffee, and whenever I'm stuck in traffic.
      korean: 아침에 커피 마실 때하고 차가 막힐 때마다요.
    - id: s-3607-09
      speaker: Doctor
      english: Then let's plan for those moments instead of just being brave.
      korean: 그럼 무작정 참지 말고 그런 순간에 대비해 봅시다.
    - id: s-3607-10
      speaker: Doctor
      english: I'd suggest a patch, plus some gum to keep in the car.
      korean: 패치를 붙이시고, 차에는 금연 껌을 두시는 게 좋겠어요.
    - id: s-3607-11
      speaker: Sheila
      english: I'm a little worried that I'll put on weight.
      korean: 살이 찔까 봐 좀 걱정돼요.
      notes:
        - phrase: put on weight
          meaning: 살이 찌다
          explanation: get fat은 직설적이라 대화에서는 이 표현이나 gain weight를 써요.
    - id: s-3607-12
      speaker: Doctor
      english: You might gain a few pounds, but smoking is far worse for you.
      korean: 몇 파운드 늘 수는 있지만 담배가 훨씬 더 해로워요.
    - id: s-3607-13
      speaker: Doctor
      english: Can I ask what's different this time?
      korean: 이번에는 뭐가 다른지 여쭤봐도 될까요?
    - id: s-3607-14
      speaker: Sheila
      english: I saw my son pretending to smoke a crayon.
      korean: 아들이 크레용으로 담배 피우는 흉내를 내는 걸 봤어요.
    - id: s-3607-15
      speaker: Doctor
      english: That's a strong reason. Should we set a date?
      korean: 확실한 이유네요. 날짜를 정해 볼까요?
    - id: s-3607-16
      speaker: Sheila
      english: Let's make it this Monday, before I change my mind.
      korean: 마음 바뀌기 전에 이번 월요일로 할게요.

- id: d-3608
  level: B1
  topic: Health
  title: An honest answer about flossing
  voices: { Hygienist: male, Bianca: female }
  sentences:
    - id: s-3608-00
      speaker: Hygienist
      english: Your gums are bleeding a bit. When did you last floss?
      korean: 잇몸에서 피가 좀 나네요. 치실을 마지막으로 쓰신 게 언제예요?
      notes:
        - phrase: floss
          meaning: 치실을 쓰다
          explanation: 명사 '치실'이자 동사라서 use 없이 한 단어로 말해요.
    - id: s-3608-01
      speaker: Bianca
      english: You should remember, since you were the one who did it.
      korean: 선생님이 직접 해 주셨으니까 기억하실 텐데요.
    - id: s-3608-02
      speaker: Hygienist
      english: That was six months ago, so let me show you again.
      korean: 그게 6개월 전이니까 하는 법을 다시 보여 드릴게요.

- id: d-3609
  level: B1
  topic: Health
  title: High only at the doctor's
  voices: { Nurse: female, Hector: male }
  sentences:
    - id: s-3609-00
      speaker: Nurse
      english: Your blood pressure's a little on the high side today.
      korean: 오늘 혈압이 좀 높은 편이네요.
      notes:
        - phrase: on the high side
          meaning: 높은 편인
          explanation: "'on the + 형용사 + side'는 단정하지 않고 '~한 편'이라고 말하는 틀이에요."
    - id: s-3609-01
      speaker: Hector
      english: It always goes up as soon as I walk in here.
      korean: 여기 들어오기만 하면 늘 올라가요.
    - id: s-3609-02
      speaker: Nurse
      english: That's more common than you'd think.
      korean: 생각보다 그런 분이 많아요.
    - id: s-3609-03
      speaker: Hector
      english: I also ran up the stairs because I was running late.
      korean: 늦을 것 같아서 계단도 뛰어 올라왔고요.
      notes:
        - phrase: running late
          meaning: 예정보다 늦어지는
          explanation: 여기서 run은 달리기와 상관없이 일정이 밀린다는 뜻이에요.
    - id: s-3609-04
      speaker: Nurse
      english: In that case, let's wait five minutes and take it again.
      korean: 그러면 5분 기다렸다가 다시 재 볼게요.
      notes:
        - phrase: take it again
          meaning: 다시 재다
          explanation: 혈압, 체온, 맥박을 재는 것은 take로 말해요.
    - id: s-3609-05
      speaker: Nurse
      english: Keep both feet flat on the floor and try to relax.
      korean: 두 발을 바닥에 붙이고 긴장을 풀어 보세요.
    - id: s-3609-06
      speaker: Hector
      english: Will I need medication if it's still high?
      korean: 그래도 높으면 약을 먹어야 하나요?
    - id: s-3609-07
      speaker: Nurse
      english: Not necessarily. We'd ask you to check it at home first.
      korean: 꼭 그렇진 않아요. 먼저 집에서 재 보시라고 할 거예요.
    - id: s-3609-08
      speaker: Hector
      english: My wife has a monitor, so I could borrow hers.
      korean: 아내한테 혈압계가 있으니까 그걸 빌리면 되겠네요.

- id: d-3610
  level: B1
  topic: Health
  title: A mystery rash
  voices: { Kelsey: female, Doctor: male }
  sentences:
    - id: s-3610-00
      speaker: Kelsey
      english: I broke out in this rash last week, and it's driving me crazy.
      korean: 지난주에 이렇게 발진이 돋았는데 미치겠어요.
      notes:
        - phrase: broke out in
          meaning: (발진이) 돋았다
          explanation: 두드러기나 식은땀처럼 피부에 갑자기 나는 것에 써요.
    - id: s-3610-01
      speaker: Doctor
      english: Have you eaten anything unusual or started any new medicine?
      korean: 평소와 다른 걸 드셨거나 새로 드시는 약이 있나요?
    - id: s-3610-02
      speaker: Kelsey
      english: No, I eat pretty much the same thing every day.
      korean: 아니요, 매일 거의 똑같은 걸 먹어요.
    - id: s-3610-03
      speaker: Doctor
      english: It's interesting that it stops right where your sleeves end.
      korean: 딱 소매가 끝나는 데까지만 난 게 눈에 띄네요.
    - id: s-3610-04
      speaker: Doctor
      english: Have you changed your laundry detergent, by any chance?
      korean: 혹시 세탁 세제를 바꾸셨어요?
      notes:
        - phrase: by any chance
          meaning: 혹시
          explanation: 짐작한 것을 조심스럽게 확인하는 질문에 붙여요.
    - id: s-3610-05
      speaker: Kelsey
      english: Come to think of it, I bought a new kind on sale.
      korean: 그러고 보니 세일하길래 새 제품을 샀어요.
      notes:
        - phrase: Come to think of it
          meaning: 그러고 보니
          explanation: 대화 도중에 문득 떠오른 사실을 꺼낼 때 써요.
    - id: s-3610-06
      speaker: Doctor
      english: That's probably the cause, so switch back to your old one.
      korean: 아마 그게 원인일 테니 쓰시던 걸로 다시 바꾸세요.
    - id: s-3610-07
      speaker: Kelsey
      english: Does that mean I have to wash everything again?
      korean: 그럼 전부 다시 빨아야 한다는 말씀이세요?
    - id: s-3610-08
      speaker: Doctor
      english: Yes, including the sheets, and use this cream in the meantime.
      korean: 네, 침대 시트까지요. 그동안에는 이 연고를 바르세요.

- id: d-3611
  level: B1
  topic: Health
  title: The nurse line at midnight
  voices: { Amir: male, Nurse: female }
  sentences:
    - id: s-3611-00
      speaker: Amir
      english: My daughter's running a fever, and I don't know if I should bring her in.
      korean: 딸아이가 열이 나는데 병원에 데려가야 할지 모르겠어요.
      notes:
        - phrase: running a fever
          meaning: 열이 나고 있는
          explanation: have a fever와 같은 뜻인데 열이 계속되고 있다는 느낌이 있어요.
    - id: s-3611-01
      speaker: Nurse
      english: How old is she, and what's her temperature?
      korean: 아이가 몇 살이고 체온은 몇 도예요?
    - id: s-3611-02
      speaker: Amir
      english: She just turned three, and it's a hundred and one.
      korean: 막 세 살 됐고 화씨 101도예요.
      notes:
        - phrase: a hundred and one
          meaning: 화씨 101도
          explanation: 미국은 체온도 화씨로 말해요. 섭씨로는 약 38.3도예요.
    - id: s-3611-03
      speaker: Nurse
      english: Is she drinking, and is she breathing normally?
      korean: 물은 마시나요? 숨은 평소처럼 쉬고요?
    - id: s-3611-04
      speaker: Amir
      english: Yes, she's had some juice, and now she's singing to her doll.
      korean: 네, 주스를 좀 마셨고 지금은 인형한테 노래를 불러 주고 있어요.
    - id: s-3611-05
      speaker: Nurse
      english: That's a good sign. How she acts matters more than the number.
      korean: 좋은 신호예요. 숫자보다 아이 상태가 더 중요하거든요.
    - id: s-3611-06
      speaker: Amir
      english: Is there anything I should watch out for?
      korean: 주의해서 봐야 할 게 있을까요?
    - id: s-3611-07
      speaker: Nurse
      english: Get help right away if she's hard to wake or struggling to breathe.
      korean: 깨워도 잘 안 깨거나 숨 쉬기 힘들어하면 바로 응급 진료를 받으세요.
    - id: s-3611-08
      speaker: Nurse
      english: Otherwise, keep an eye on her and call us in the morning.
      korean: 그렇지 않으면 잘 지켜보시다가 아침에 전화 주세요.
      notes:
        - phrase: keep an eye on
          meaning: ~을 지켜보다
          explanation: 두 눈으로 보더라도 an eye라고 단수로 말해요.
    - id: s-3611-09
      speaker: Amir
      english: Okay, I'll sleep on the floor in her room tonight.
      korean: 네, 오늘 밤엔 아이 방 바닥에서 잘게요.

- id: d-3612
  level: B1
  topic: Health
  title: Not twenty-five anymore
  voices: { Trent: male, Yejin: female }
  sentences:
    - id: s-3612-00
      speaker: Trent
      english: I only had three beers, so why do I have such a bad hangover?
      korean: 맥주 세 잔밖에 안 마셨는데 숙취가 왜 이렇게 심하지?
      notes:
        - phrase: hangover
          meaning: 숙취
          explanation: 명사는 have a hangover, 형용사는 I'm hungover로 써요.
    - id: s-3612-01
      speaker: Yejin
      english: Because you're forty now, and you didn't eat any dinner.
      korean: 이제 마흔인 데다 저녁도 안 먹었으니까.
    - id: s-3612-02
      speaker: Yejin
      english: Come on, I know a place that makes great bean sprout soup.
      korean: 가자, 콩나물국 잘하는 집 알아.
    - id: s-3612-03
      speaker: Trent
      english: I'll try anything, as long as it's quiet there.
      korean: 조용한 데이기만 하면 뭐든 먹어 볼게.

- id: d-3613
  level: B1
  topic: Health
  title: Everybody mumbles these days
  voices: { Nina: female, Dad: male, Sean: male-2 }
  sentences:
    - id: s-3613-00
      speaker: Nina
      english: Dad, could you turn the TV down so we can talk?
      korean: 아빠, 얘기 좀 하게 텔레비전 소리 줄여 주실래요?
    - id: s-3613-01
      speaker: Dad
      english: A walk? It's a bit late for that, isn't it?
      korean: 산책? 그러기엔 좀 늦지 않았니?
    - id: s-3613-02
      speaker: Sean
      english: She said talk, and that's actually what this is about.
      korean: 얘기하자고 한 거예요. 사실 바로 그것 때문이에요.
    - id: s-3613-03
      speaker: Nina
      english: We think you should get your hearing checked.
      korean: 청력 검사를 받아 보셨으면 해요.
      notes:
        - phrase: get your hearing checked
          meaning: 청력 검사를 받다
          explanation: "'get + 목적어 + 과거분사'는 남에게 맡겨서 받는 일을 말해요."
    - id: s-3613-04
      speaker: Dad
      english: There's nothing wrong with my ears. People just mumble these days.
      korean: 내 귀는 멀쩡해. 요즘 사람들이 웅얼거리는 거지.
      notes:
        - phrase: mumble
          meaning: 웅얼거리다
          explanation: 입을 제대로 안 벌려서 알아듣기 어렵게 말하는 거예요.
    - id: s-3613-05
      speaker: Sean
      english: I could hear the news from the driveway.
      korean: 집 앞에 차 대는데 뉴스 소리가 다 들렸어요.
    - id: s-3613-06
      speaker: Nina
      english: And you hardly said a word at my birthday dinner.
      korean: 그리고 제 생일 저녁 때 거의 한마디도 안 하셨잖아요.
      notes:
        - phrase: hardly said a word
          meaning: 거의 말을 안 했다
          explanation: hardly에 부정의 뜻이 있어서 not과 함께 쓰지 않아요.
    - id: s-3613-07
      speaker: Dad
      english: That restaurant was so noisy that I couldn't follow anything.
      korean: 그 식당이 하도 시끄러워서 하나도 못 알아듣겠더라.
    - id: s-3613-08
      speaker: Dad
      english: After a while, I got tired of asking people to repeat themselves.
      korean: 나중엔 다시 말해 달라고 하기도 지치더구나.
      notes:
        - phrase: got tired of
          meaning: ~에 지쳤다, 질렸다
          explanation: 몸이 피곤한 것은 tired from, 되풀이되어 질린 것은 tired of예요.
    - id: s-3613-09
      speaker: Nina
      english: That sounds pretty lonely, Dad.
      korean: 많이 외로우셨겠어요, 아빠.
    - id: s-3613-10
      speaker: Dad
      english: I just don't want to look like an old man.
      korean: 늙은이처럼 보이기 싫어서 그래.
    - id: s-3613-11
      speaker: Sean
      english: Hearing aids are tiny now. Have you ever noticed Uncle Frank's?
      korean: 요즘 보청기는 아주 작아요. 프랭크 삼촌 거 눈치채신 적 있어요?
    - id: s-3613-12
      speaker: Dad
      english: Frank wears hearing aids? Since when?
      korean: 프랭크가 보청기를 껴? 언제부터?
      notes:
        - phrase: Since when
          meaning: 언제부터
          explanation: 몰랐던 사실을 듣고 놀라서 되물을 때 써요.
    - id: s-3613-13
      speaker: Sean
      english: He's had them for three years, and you see him every Sunday.
      korean: 3년 됐어요. 아빠는 일요일마다 보시면서도 모르셨잖아요.
    - id: s-3613-14
      speaker: Nina
      english: The test only takes half an hour, and I'll go with you.
      korean: 검사는 30분밖에 안 걸리고 제가 같이 갈게요.
    - id: s-3613-15
      speaker: Dad
      english: All right, I'll take the test, but I'm not promising anything.
      korean: 알았다, 검사는 받으마. 그렇다고 낀다는 약속은 아니다.
    - id: s-3613-16
      speaker: Nina
      english: That's all we're asking. I'll call them tomorrow.
      korean: 그거면 돼요. 내일 전화해 볼게요.

- id: d-3614
  level: B1
  topic: Health
  title: The same drug twice
  voices: { Pharmacist: female, Lamar: male }
  sentences:
    - id: s-3614-00
      speaker: Pharmacist
      english: Before you pay, are you planning to take these two together?
      korean: 계산하시기 전에요, 이 두 가지를 같이 드실 건가요?
    - id: s-3614-01
      speaker: Lamar
      english: Yes, one's for my cold and the other's for my headache.
      korean: 네, 하나는 감기약이고 하나는 두통약이에요.
    - id: s-3614-02
      speaker: Pharmacist
      english: They actually have the same painkiller in them.
      korean: 사실 두 약에 같은 진통제 성분이 들어 있어요.
    - id: s-3614-03
      speaker: Pharmacist
      english: If you take too much of it, it can damage your liver.
      korean: 너무 많이 드시면 간이 상할 수 있어요.
    - id: s-3614-04
      speaker: Lamar
      english: I assumed they were safe because they're sold over the counter.
      korean: 처방전 없이 파는 약이라 안전한 줄 알았어요.
      notes:
        - phrase: over the counter
          meaning: 처방전 없이
          explanation: 일반 의약품을 가리키는 말이에요. 줄여서 OTC라고도 해요.
    - id: s-3614-05
      speaker: Pharmacist
      english: They are, as long as you stick to the dose on the label.
      korean: 라벨에 적힌 용량만 지키시면 안전해요.
      notes:
        - phrase: stick to
          meaning: ~을 지키다
          explanation: 정해진 양이나 계획에서 벗어나지 않는다는 뜻이에요.
    - id: s-3614-06
      speaker: Lamar
      english: So which one should I put back?
      korean: 그럼 어느 걸 도로 갖다 놓을까요?
    - id: s-3614-07
      speaker: Pharmacist
      english: Just keep the cold medicine, since it'll take care of both.
      korean: 감기약이 둘 다 잡아 주니까 그것만 사세요.
      notes:
        - phrase: take care of
          meaning: 해결하다
          explanation: 사람을 돌본다는 뜻 외에 문제를 처리한다는 뜻으로도 써요.

- id: d-3615
  level: B1
  topic: Health
  title: Pollen on the pillow
  voices: { Paige: female, Ravi: male }
  sentences:
    - id: s-3615-00
      speaker: Paige
      english: My allergies have been acting up ever since the trees started blooming.
      korean: 나무에 꽃이 피기 시작한 뒤로 알레르기가 계속 말썽이야.
      notes:
        - phrase: acting up
          meaning: 말썽을 부리는
          explanation: 원래 있던 병이 도지거나 기계가 오작동할 때 써요.
    - id: s-3615-01
      speaker: Ravi
      english: Have you been sleeping with the window open again?
      korean: 또 창문 열어 놓고 자는 거야?
    - id: s-3615-02
      speaker: Paige
      english: Yes, but it's the only nice weather we get all year.
      korean: 응, 일 년 중에 날씨 좋은 때가 지금뿐이잖아.
    - id: s-3615-03
      speaker: Ravi
      english: Look at the pollen on my car, and imagine that on your pillow.
      korean: 내 차에 앉은 꽃가루 좀 봐. 저게 네 베개에 있다고 생각해 봐.

- id: d-3616
  level: B1
  topic: Health
  title: After a wisdom tooth
  voices: { Dentist: male, Eunji: female }
  sentences:
    - id: s-3616-00
      speaker: Dentist
      english: The wisdom tooth is out, and it came out in one piece.
      korean: 사랑니 뽑았습니다. 부서지지 않고 잘 나왔어요.
      notes:
        - phrase: wisdom tooth
          meaning: 사랑니
          explanation: 철들 나이에 난다고 해서 영어로는 '지혜의 이'라고 해요.
    - id: s-3616-01
      speaker: Eunji
      english: Half of my face is still completely numb.
      korean: 얼굴 반쪽이 아직 아무 감각이 없어요.
      notes:
        - phrase: numb
          meaning: 감각이 없는
          explanation: 끝의 b는 소리 내지 않아요. 추워서 곱은 손에도 써요.
    - id: s-3616-02
      speaker: Dentist
      english: That should wear off in about three hours.
      korean: 세 시간쯤 지나면 풀릴 거예요.
      notes:
        - phrase: wear off
          meaning: (약효가) 풀리다
          explanation: 마취나 진통제의 효과가 서서히 사라지는 것을 말해요.
    - id: s-3616-03
      speaker: Dentist
      english: Take a painkiller before it does, and you'll be more comfortable.
      korean: 풀리기 전에 진통제를 드시면 덜 힘드실 거예요.
    - id: s-3616-04
      speaker: Eunji
      english: What am I allowed to eat for dinner tonight?
      korean: 오늘 저녁엔 뭘 먹어도 되나요?
    - id: s-3616-05
      speaker: Dentist
      english: Anything soft and cool, but don't drink through a straw.
      korean: 부드럽고 차가운 건 다 괜찮은데 빨대는 쓰지 마세요.
    - id: s-3616-06
      speaker: Eunji
      english: Why not? I was planning to get a milkshake.
      korean: 왜요? 밀크셰이크 사 먹으려고 했는데요.
    - id: s-3616-07
      speaker: Dentist
      english: It could make the bleeding start again, so use a spoon.
      korean: 피가 다시 날 수 있으니까 숟가락으로 드세요.
    - id: s-3616-08
      speaker: Eunji
      english: And when do we have to do the other side?
      korean: 반대쪽은 언제 해야 돼요?
    - id: s-3616-09
      speaker: Dentist
      english: Let's talk about that once this side has healed.
      korean: 그건 이쪽이 아물고 나서 얘기하죠.

- id: d-3617
  level: B1
  topic: Health
  title: Too many miles too soon
  voices: { Coach: female, Emilio: male }
  sentences:
    - id: s-3617-00
      speaker: Coach
      english: You've been limping since the second lap. What's going on?
      korean: 두 바퀴째부터 다리를 저시던데요. 무슨 일이에요?
      notes:
        - phrase: limping
          meaning: 다리를 저는
          explanation: 다쳐서 한쪽 다리를 절뚝거리는 걸음을 말해요.
    - id: s-3617-01
      speaker: Emilio
      english: My shins have been killing me for about a week.
      korean: 일주일쯤 전부터 정강이가 아파 죽겠어요.
      notes:
        - phrase: killing me
          meaning: 아파 죽겠다
          explanation: 아픈 부위를 주어로 놓는 과장 표현이에요. 보통 진행형으로 써요.
    - id: s-3617-02
      speaker: Coach
      english: Have you changed anything about your training recently?
      korean: 최근에 훈련에서 바꾼 게 있어요?
    - id: s-3617-03
      speaker: Emilio
      english: I went from ten miles a week to thirty.
      korean: 일주일에 10마일 뛰다가 30마일로 늘렸어요.
    - id: s-3617-04
      speaker: Coach
      english: You're overdoing it, and your legs can't keep up.
      korean: 무리하고 계시네요. 다리가 못 따라가는 거예요.
      notes:
        - phrase: overdoing it
          meaning: 무리하는
          explanation: it은 특별히 가리키는 것 없이 늘 붙여 써요.
    - id: s-3617-05
      speaker: Emilio
      english: But the race is only two months away.
      korean: 그래도 대회가 두 달밖에 안 남았는데요.
    - id: s-3617-06
      speaker: Coach
      english: If you keep running on it, you'll miss the race completely.
      korean: 그 상태로 계속 뛰면 대회에 아예 못 나가요.
    - id: s-3617-07
      speaker: Coach
      english: Swim for two weeks, and see a doctor if it still hurts.
      korean: 2주 동안 수영을 하시고, 그래도 아프면 병원에 가 보세요.
    - id: s-3617-08
      speaker: Emilio
      english: I hate swimming, but I guess I don't have a choice.
      korean: 수영은 정말 싫지만 어쩔 수 없겠네요.

- id: d-3618
  level: B1
  topic: Health
  title: Maybe it's the milk
  voices: { Sunwoo: male, Dietitian: female }
  sentences:
    - id: s-3618-00
      speaker: Sunwoo
      english: I've felt bloated almost every day since I moved here.
      korean: 여기 온 뒤로 거의 매일 속이 더부룩해요.
      notes:
        - phrase: bloated
          meaning: 속이 더부룩한
          explanation: 가스가 차서 배가 빵빵한 느낌을 말해요.
    - id: s-3618-01
      speaker: Dietitian
      english: Walk me through what you eat on a normal day.
      korean: 평소 하루에 뭘 드시는지 차례대로 말씀해 주세요.
      notes:
        - phrase: Walk me through
          meaning: 차근차근 설명해 주세요
          explanation: 과정을 처음부터 순서대로 듣고 싶을 때 써요.
    - id: s-3618-02
      speaker: Sunwoo
      english: Cereal for breakfast, a large latte at ten, and usually pizza for lunch.
      korean: 아침은 시리얼, 열 시에 라테 큰 거, 점심은 보통 피자요.
    - id: s-3618-03
      speaker: Dietitian
      english: Did you have that much dairy back home?
      korean: 고향에서도 유제품을 그렇게 많이 드셨어요?
    - id: s-3618-04
      speaker: Sunwoo
      english: Hardly ever. I mostly ate rice and soup.
      korean: 거의 안 먹었어요. 주로 밥하고 국을 먹었죠.
    - id: s-3618-05
      speaker: Dietitian
      english: It's possible that milk just doesn't agree with you.
      korean: 우유가 몸에 안 받는 걸 수도 있어요.
      notes:
        - phrase: doesn't agree with you
          meaning: 몸에 안 받는다
          explanation: 음식이 주어이면 의견이 아니라 소화가 안 맞는다는 뜻이에요.
    - id: s-3618-06
      speaker: Dietitian
      english: Try cutting it out for two weeks and see how you feel.
      korean: 2주 동안 끊어 보시고 어떤지 보세요.
    - id: s-3618-07
      speaker: Sunwoo
      english: Does that mean I can never have a latte again?
      korean: 그럼 라테는 이제 영영 못 마시는 건가요?
    - id: s-3618-08
      speaker: Dietitian
      english: Not at all. Just ask them to make it with soy milk.
      korean: 전혀요. 두유로 만들어 달라고 하시면 돼요.

- id: d-3619
  level: B1
  topic: Health
  title: Pink eye at day care
  voices: { Teacher: female, Jorge: male }
  sentences:
    - id: s-3619-00
      speaker: Teacher
      english: I'm calling because Sofia seems to have pink eye.
      korean: 소피아가 결막염인 것 같아서 전화드렸어요.
    - id: s-3619-01
      speaker: Jorge
      english: She was rubbing it this morning, but I thought she was just sleepy.
      korean: 아침에 눈을 비비긴 했는데 그냥 졸린 줄 알았어요.
    - id: s-3619-02
      speaker: Teacher
      english: It's been going around, and it spreads very easily.
      korean: 요즘 돌고 있는데 아주 쉽게 옮아요.
      notes:
        - phrase: going around
          meaning: (병이) 돌고 있는
          explanation: 감기나 눈병이 주변에서 유행할 때 써요. popular는 쓰지 않아요.
    - id: s-3619-03
      speaker: Jorge
      english: I'll pick her up in twenty minutes and take her to the doctor.
      korean: 20분 뒤에 데리러 가서 병원에 데려갈게요.

- id: d-3620
  level: B1
  topic: Health
  title: Nothing but cabbage soup
  voices: { Dale: male, Simone: female }
  sentences:
    - id: s-3620-00
      speaker: Simone
      english: Is that the same soup you've been eating all week?
      korean: 그거 이번 주 내내 먹던 그 수프야?
    - id: s-3620-01
      speaker: Dale
      english: I'm on a diet, and I've already lost six pounds.
      korean: 다이어트 중이야. 벌써 6파운드 빠졌어.
      notes:
        - phrase: on a diet
          meaning: 식단 조절 중인
          explanation: 영어의 diet는 먹는 것만 가리켜요. 운동으로 살을 빼는 것은 포함하지 않아요.
    - id: s-3620-02
      speaker: Simone
      english: That's mostly water, and you yelled at the printer this morning.
      korean: 그건 거의 수분이야. 그리고 너 오늘 아침에 프린터한테 소리 질렀잖아.
    - id: s-3620-03
      speaker: Dale
      english: I have to fit into my suit by my brother's wedding.
      korean: 형 결혼식 때까지 정장이 몸에 맞아야 한단 말이야.
      notes:
        - phrase: fit into
          meaning: (옷에) 몸이 들어가다
          explanation: 사람이 주어이면 fit into, 옷이 주어이면 그냥 fit이에요.
    - id: s-3620-04
      speaker: Simone
      english: I tried that diet once, and I gained it all back in a month.
      korean: 나도 그거 해 봤는데 한 달 만에 도로 다 쪘어.
      notes:
        - phrase: gained it all back
          meaning: 도로 다 쪘다
          explanation: "'요요가 왔다'를 일상 영어로는 이렇게 말해요."
    - id: s-3620-05
      speaker: Dale
      english: So what worked for you in the end?
      korean: 그럼 결국 뭐가 효과 있었어?
    - id: s-3620-06
      speaker: Simone
      english: I ate normal meals and cut down on late-night snacks.
      korean: 밥은 평소대로 먹고 야식을 줄였지.
    - id: s-3620-07
      speaker: Dale
      english: That sounds slow, and I've only got ten days.
      korean: 그건 오래 걸리겠는데. 나 열흘밖에 없어.
    - id: s-3620-08
      speaker: Simone
      english: Then have a sandwich and take the suit to a tailor.
      korean: 그럼 샌드위치 하나 먹고 정장을 수선집에 맡겨.

- id: d-3621
  level: B1
  topic: Health
  title: Out of the game
  voices: { Trainer: male, Jada: female, Coach: male-2 }
  sentences:
    - id: s-3621-00
      speaker: Trainer
      english: You hit your head pretty hard. Did you black out at all?
      korean: 머리를 꽤 세게 부딪쳤어. 잠깐이라도 정신을 잃었니?
      notes:
        - phrase: black out
          meaning: 정신을 잃다
          explanation: 잠깐 의식을 잃는 것이에요. 술 마시고 필름이 끊길 때도 써요.
    - id: s-3621-01
      speaker: Jada
      english: No, I'm fine, but why are the lights so bright?
      korean: 아니요, 괜찮아요. 그런데 조명이 왜 이렇게 밝아요?
    - id: s-3621-02
      speaker: Trainer
      english: Can you tell me what the score is right now?
      korean: 지금 점수가 몇 대 몇인지 말해 볼래?
    - id: s-3621-03
      speaker: Jada
      english: We're winning, I think. Or was that last week?
      korean: 우리가 이기고 있는 것 같아요. 아니, 그건 지난주였나?
    - id: s-3621-04
      speaker: Coach
      english: There are five minutes left. Can she go back in?
      korean: 5분 남았어요. 다시 들어갈 수 있을까요?
    - id: s-3621-05
      speaker: Trainer
      english: Absolutely not. She may have a concussion.
      korean: 절대 안 됩니다. 뇌진탕일 수 있어요.
      notes:
        - phrase: concussion
          meaning: 뇌진탕
          explanation: 둘째 음절에 힘을 줘요. 스포츠 뉴스에 자주 나오는 단어예요.
    - id: s-3621-06
      speaker: Jada
      english: Please, I've been waiting for this game all season.
      korean: 제발요, 시즌 내내 이 경기만 기다렸단 말이에요.
    - id: s-3621-07
      speaker: Coach
      english: You heard him, Jada. It's not worth the risk.
      korean: 들었지, 제이다. 그런 위험을 무릅쓸 일이 아니야.
      notes:
        - phrase: not worth the risk
          meaning: 위험을 감수할 가치가 없는
          explanation: worth 뒤에는 전치사 없이 명사를 바로 붙여요.
    - id: s-3621-08
      speaker: Trainer
      english: She needs to see a doctor tonight, and she shouldn't be left alone.
      korean: 오늘 밤에 진료를 받아야 하고, 혼자 두면 안 돼요.
    - id: s-3621-09
      speaker: Coach
      english: Her mom's in the stands, so I'll go get her.
      korean: 어머님이 관중석에 계시니까 제가 모셔 올게요.

- id: d-3622
  level: B1
  topic: Health
  title: Low on vitamin D
  voices: { Doctor: female, Quinn: male }
  sentences:
    - id: s-3622-00
      speaker: Doctor
      english: Your blood work came back normal, except for your vitamin D.
      korean: 피 검사 결과는 비타민 D만 빼고 다 정상이에요.
      notes:
        - phrase: came back normal
          meaning: 정상으로 나왔다
          explanation: 검사 결과가 '나오다'는 come back으로 말하고 뒤에 형용사를 붙여요.
    - id: s-3622-01
      speaker: Quinn
      english: That doesn't surprise me, since I work in a basement.
      korean: 지하에서 일하니까 놀랍지도 않네요.
    - id: s-3622-02
      speaker: Doctor
      english: Take one of these a day, and try eating lunch outside.
      korean: 이걸 하루에 한 알씩 드시고 점심은 밖에서 드셔 보세요.

- id: d-3623
  level: B1
  topic: Health
  title: The twenty-week ultrasound
  voices: { Technician: male, Leah: female, Owen: male-2 }
  sentences:
    - id: s-3623-00
      speaker: Technician
      english: This gel might feel a little cold. How far along are you?
      korean: 젤이 좀 차가울 수 있어요. 임신 몇 주 되셨어요?
      notes:
        - phrase: How far along
          meaning: 임신 몇 주(개월)째
          explanation: 임신 기간을 묻는 정해진 표현이에요. 보통 주 수로 답해요.
    - id: s-3623-01
      speaker: Leah
      english: I'll be twenty weeks on Saturday.
      korean: 토요일이면 20주예요.
    - id: s-3623-02
      speaker: Technician
      english: Has the morning sickness gotten any better?
      korean: 입덧은 좀 나아지셨어요?
      notes:
        - phrase: morning sickness
          meaning: 입덧
          explanation: 이름과 달리 하루 중 언제 하는 입덧이든 이렇게 불러요.
    - id: s-3623-03
      speaker: Leah
      english: It finally stopped, and now I'm hungry all the time.
      korean: 드디어 멈췄어요. 이젠 하루 종일 배가 고파요.
    - id: s-3623-04
      speaker: Owen
      english: Is that the head, or am I looking at a knee?
      korean: 저게 머리예요, 아니면 제가 무릎을 보고 있는 건가요?
    - id: s-3623-05
      speaker: Technician
      english: That's the head, and this little thing moving here is the heart.
      korean: 머리 맞아요. 여기 움직이는 작은 게 심장이고요.
    - id: s-3623-06
      speaker: Leah
      english: Is it supposed to be beating that fast?
      korean: 원래 저렇게 빨리 뛰는 건가요?
      notes:
        - phrase: Is it supposed to
          meaning: 원래 ~하는 건가요
          explanation: 눈앞의 상태가 정상인지 확인할 때 두루 써요.
    - id: s-3623-07
      speaker: Technician
      english: Yes, it's about twice as fast as yours.
      korean: 네, 산모님 심장보다 두 배쯤 빨라요.
    - id: s-3623-08
      speaker: Technician
      english: Would you like to find out the sex today?
      korean: 오늘 성별을 알고 싶으세요?
    - id: s-3623-09
      speaker: Owen
      english: Yes, we've been dying to know for weeks.
      korean: 네, 몇 주째 궁금해 죽을 지경이었어요.
      notes:
        - phrase: dying to know
          meaning: 알고 싶어 죽겠는
          explanation: be dying to 뒤에 동사를 붙이면 몹시 하고 싶다는 뜻이에요.
    - id: s-3623-10
      speaker: Leah
      english: Speak for yourself. I'd rather keep it a surprise.
      korean: 그건 자기 생각이고. 난 낳을 때까지 모르고 싶어.
      notes:
        - phrase: Speak for yourself
          meaning: 그건 네 생각이고
          explanation: 상대가 '우리'로 묶어 말했지만 내 생각은 다를 때 써요.
    - id: s-3623-11
      speaker: Owen
      english: But how are we going to choose a name?
      korean: 그럼 이름은 어떻게 정해?
    - id: s-3623-12
      speaker: Technician
      english: I could write it down and put it in an envelope.
      korean: 종이에 적어서 봉투에 넣어 드릴 수도 있어요.
    - id: s-3623-13
      speaker: Leah
      english: That works, as long as I'm the one who keeps it.
      korean: 그거 좋네요, 제가 보관하기만 한다면요.
    - id: s-3623-14
      speaker: Technician
      english: Actually, never mind. The baby just crossed its legs.
      korean: 아, 안 되겠네요. 아기가 방금 다리를 꼬았어요.
    - id: s-3623-15
      speaker: Owen
      english: Can't we wait a minute and see if it moves?
      korean: 움직이는지 잠깐 기다려 보면 안 될까요?
    - id: s-3623-16
      speaker: Leah
      english: Give up, honey. It's two against one.
      korean: 포기해, 여보. 2 대 1이야.

- id: d-3624
  level: B1
  topic: Health
  title: Forgotten in the waiting room
  voices: { Clyde: male, Clerk: female }
  sentences:
    - id: s-3624-00
      speaker: Clyde
      english: Excuse me, my appointment was at two, and it's almost three.
      korean: 저기요, 두 시 예약인데 벌써 세 시가 다 됐어요.
    - id: s-3624-01
      speaker: Clerk
      english: I'm sorry, the doctor's running behind because of an emergency.
      korean: 죄송합니다, 응급 환자 때문에 진료가 밀리고 있어요.
      notes:
        - phrase: running behind
          meaning: 일정이 밀린
          explanation: 뒤에 schedule이 생략된 말이에요.
    - id: s-3624-02
      speaker: Clyde
      english: I understand, but three people who came after me have already gone in.
      korean: 그건 알겠는데, 저보다 늦게 온 세 분이 벌써 들어갔어요.
    - id: s-3624-03
      speaker: Clerk
      english: That shouldn't happen. Did you check in on the screen by the door?
      korean: 그러면 안 되는데요. 문 옆 화면에서 접수하셨어요?
      notes:
        - phrase: check in
          meaning: 접수하다
          explanation: 호텔이나 공항뿐 아니라 병원에 도착을 알릴 때도 써요.
    - id: s-3624-04
      speaker: Clyde
      english: No, nobody told me that I had to.
      korean: 아니요, 해야 한다고 아무도 말 안 해 줬는데요.
    - id: s-3624-05
      speaker: Clerk
      english: Then we didn't know you were here, and I should have asked.
      korean: 그래서 오신 걸 몰랐네요. 제가 여쭤봤어야 했는데요.
    - id: s-3624-06
      speaker: Clyde
      english: I have to pick up my grandson at four.
      korean: 네 시에 손자를 데리러 가야 해요.
    - id: s-3624-07
      speaker: Clerk
      english: I'll squeeze you in right after this patient.
      korean: 이 환자분 바로 다음에 넣어 드릴게요.
      notes:
        - phrase: squeeze you in
          meaning: 일정에 끼워 넣어 주다
          explanation: 꽉 찬 예약 사이에 자리를 만들어 준다는 뜻이에요.

- id: d-3625
  level: B1
  topic: Health
  title: The Saturday migraine
  voices: { Doctor: male, Talia: female }
  sentences:
    - id: s-3625-00
      speaker: Doctor
      english: Did you manage to keep a diary of your migraines?
      korean: 편두통 일지는 좀 써 보셨어요?
    - id: s-3625-01
      speaker: Talia
      english: I did, and the strange thing is that they're always on Saturdays.
      korean: 네, 그런데 이상하게 꼭 토요일에만 아파요.
    - id: s-3625-02
      speaker: Talia
      english: I'm fine all week, and then my day off is ruined.
      korean: 주중엔 멀쩡하다가 쉬는 날을 망쳐요.
    - id: s-3625-03
      speaker: Doctor
      english: Let's figure out what's triggering them. What do you do differently?
      korean: 뭐가 유발하는지 찾아보죠. 평일과 다르게 하시는 게 뭔가요?
      notes:
        - phrase: triggering
          meaning: 유발하는
          explanation: trigger는 원래 '방아쇠'예요. 증상을 일으키는 계기에 써요.
    - id: s-3625-04
      speaker: Talia
      english: Nothing much, except that I sleep in until eleven.
      korean: 열한 시까지 늦잠 자는 것 말고는 별로 없어요.
      notes:
        - phrase: sleep in
          meaning: (일부러) 늦잠 자다
          explanation: 쉬는 날 마음먹고 자는 거예요. 실수로 늦게 일어나면 oversleep이에요.
    - id: s-3625-05
      speaker: Doctor
      english: And what time do you have your first coffee on weekdays?
      korean: 평일에는 첫 커피를 몇 시에 드세요?
    - id: s-3625-06
      speaker: Talia
      english: Around six thirty. Oh, I see where this is going.
      korean: 여섯 시 반쯤이요. 아, 무슨 말씀 하시려는지 알겠어요.
      notes:
        - phrase: where this is going
          meaning: 이야기가 어디로 가는지
          explanation: 상대가 내릴 결론을 미리 눈치챘을 때 I see와 함께 써요.
    - id: s-3625-07
      speaker: Doctor
      english: The extra sleep and the late coffee could both be the problem.
      korean: 더 주무시는 것과 커피가 늦어지는 것 둘 다 원인일 수 있어요.
    - id: s-3625-08
      speaker: Doctor
      english: Try getting up at the same time every day for a month.
      korean: 한 달 동안 매일 같은 시간에 일어나 보세요.
    - id: s-3625-09
      speaker: Talia
      english: If it gives me my Saturdays back, it's worth a try.
      korean: 토요일을 되찾을 수만 있다면 해 볼 만하죠.

- id: d-3626
  level: B1
  topic: Health
  title: Will it leave a scar?
  voices: { Miles: male, Nurse: female }
  sentences:
    - id: s-3626-00
      speaker: Miles
      english: Now that the stitches are out, do you think it'll leave a scar?
      korean: 실밥은 뽑았는데, 흉터가 남을까요?
      notes:
        - phrase: stitches
          meaning: 꿰맨 바늘땀, 실밥
          explanation: "'다섯 바늘 꿰맸다'는 I got five stitches라고 해요."
    - id: s-3626-01
      speaker: Nurse
      english: Probably a thin one, but it should fade over time.
      korean: 가늘게 남겠지만 시간이 지나면 옅어질 거예요.
      notes:
        - phrase: fade
          meaning: 옅어지다
          explanation: 흉터, 멍, 옷 색깔이 서서히 흐려지는 것을 말해요.
    - id: s-3626-02
      speaker: Miles
      english: Is there anything I can do to help it heal?
      korean: 잘 아물게 제가 할 수 있는 게 있을까요?
    - id: s-3626-03
      speaker: Nurse
      english: Keep it out of the sun, and don't pick at it.
      korean: 햇빛 안 보게 하시고 손으로 뜯지 마세요.

- id: d-3627
  level: B1
  topic: Health
  title: Sleeping after the night shift
  voices: { Gloria: female, Anton: male }
  sentences:
    - id: s-3627-00
      speaker: Gloria
      english: You look exhausted. How's your first week of nights going?
      korean: 녹초가 됐네요. 야간 근무 첫 주는 어때요?
    - id: s-3627-01
      speaker: Anton
      english: I get home at eight and then toss and turn until noon.
      korean: 여덟 시에 집에 가서 정오까지 뒤척여요.
      notes:
        - phrase: toss and turn
          meaning: 뒤척이다
          explanation: 잠이 안 와서 이리저리 몸을 돌리는 모습이에요. 늘 이 순서로 말해요.
    - id: s-3627-02
      speaker: Gloria
      english: It took me months to get used to it.
      spoken: It took me months to get yoost to it.
      korean: 저도 적응하는 데 몇 달 걸렸어요.
      notes:
        - phrase: get used to
          meaning: ~에 익숙해지다
          explanation: 여기서 to는 전치사라 뒤에 명사나 -ing가 와요.
    - id: s-3627-03
      speaker: Gloria
      english: Is your bedroom completely dark during the day?
      korean: 낮에 침실이 완전히 깜깜해요?
    - id: s-3627-04
      speaker: Anton
      english: Not really, and my neighbor's learning to play the drums.
      korean: 그렇진 않아요. 게다가 옆집 사람이 드럼을 배우고 있어요.
    - id: s-3627-05
      speaker: Gloria
      english: Get some blackout curtains and a good pair of earplugs.
      korean: 암막 커튼하고 좋은 귀마개를 사세요.
    - id: s-3627-06
      speaker: Anton
      english: I've been thinking about taking sleeping pills instead.
      korean: 그냥 수면제를 먹어 볼까 생각 중이었어요.
    - id: s-3627-07
      speaker: Gloria
      english: I'd save that as a last resort, and ask a doctor first.
      korean: 그건 최후의 수단으로 남겨 두고, 먼저 의사한테 물어보세요.
      notes:
        - phrase: a last resort
          meaning: 최후의 수단
          explanation: 여기서 resort는 휴양지가 아니라 기댈 방법이라는 뜻이에요.
    - id: s-3627-08
      speaker: Anton
      english: Okay, I'll buy the curtains on my way home.
      korean: 네, 퇴근길에 커튼부터 살게요.

- id: d-3628
  level: B1
  topic: Health
  title: Bad at meditating
  voices: { Vera: female, Kenji: male }
  sentences:
    - id: s-3628-00
      speaker: Vera
      english: I must be doing it wrong, because my mind keeps wandering.
      korean: 제가 잘못하고 있나 봐요. 자꾸 딴생각이 나요.
      notes:
        - phrase: my mind keeps wandering
          meaning: 자꾸 딴생각이 난다
          explanation: wander는 '떠돌다'예요. '궁금하다'인 wonder와 첫 모음이 달라요.
    - id: s-3628-01
      speaker: Kenji
      english: I've been meditating for twenty years, and mine still does.
      korean: 저는 명상을 20년째 하는데 아직도 그래요.
    - id: s-3628-02
      speaker: Vera
      english: But I just planned a whole week of dinners.
      korean: 저는 방금 일주일 치 저녁 메뉴를 다 짰는걸요.
    - id: s-3628-03
      speaker: Kenji
      english: The point is to notice it and come back to your breath.
      korean: 그걸 알아차리고 호흡으로 돌아오는 게 핵심이에요.
    - id: s-3628-04
      speaker: Kenji
      english: Let's try again, for just two minutes this time.
      korean: 이번엔 딱 2분만 다시 해 봐요.

- id: d-3629
  level: B1
  topic: Health
  title: A referral comes first
  voices: { Rhonda: female, Clerk: male }
  sentences:
    - id: s-3629-00
      speaker: Rhonda
      english: I'd like to see a specialist about my wrist as soon as possible.
      korean: 손목 때문에 되도록 빨리 전문의 진료를 받고 싶어요.
    - id: s-3629-01
      speaker: Clerk
      english: Do you have a referral from your primary care doctor?
      korean: 주치의한테 받은 진료 의뢰서가 있으세요?
      notes:
        - phrase: referral
          meaning: 진료 의뢰(서)
          explanation: 미국에서는 보험에 따라 주치의의 의뢰가 있어야 전문의를 볼 수 있어요.
    - id: s-3629-02
      speaker: Rhonda
      english: No, I didn't realize that I needed one.
      korean: 아니요, 필요한 줄 몰랐어요.
    - id: s-3629-03
      speaker: Clerk
      english: With your plan, the visit won't be covered without it.
      korean: 가입하신 보험은 그게 없으면 진료비가 보장되지 않아요.
      notes:
        - phrase: be covered
          meaning: 보험 적용이 되다
          explanation: 보험이 비용을 내 주는 것을 cover라고 해요.
    - id: s-3629-04
      speaker: Rhonda
      english: So I have to see a doctor in order to see a doctor?
      korean: 그러니까 의사를 만나려고 의사를 만나야 한다는 거예요?
    - id: s-3629-05
      speaker: Clerk
      english: I know it's frustrating. Has she already looked at your wrist?
      korean: 답답하시죠. 주치의가 손목을 본 적은 있나요?
    - id: s-3629-06
      speaker: Rhonda
      english: Yes, she gave me a brace last month, but it hasn't helped.
      korean: 네, 지난달에 보호대를 주셨는데 효과가 없었어요.
    - id: s-3629-07
      speaker: Clerk
      english: Then she may be able to send one over if you call.
      korean: 그럼 전화만 하셔도 보내 주실 수 있을 거예요.
    - id: s-3629-08
      speaker: Clerk
      english: I'll pencil you in for the ninth while you ask.
      korean: 알아보시는 동안 일단 9일로 잡아 둘게요.
      notes:
        - phrase: pencil you in
          meaning: 임시로 일정을 잡다
          explanation: 지울 수 있게 연필로 적어 둔다는 데서 나온 말이에요.

- id: d-3630
  level: B1
  topic: Health
  title: An inhaler on the trail
  voices: { Curtis: male, Mei: female }
  sentences:
    - id: s-3630-00
      speaker: Curtis
      english: You're breathing pretty hard. Did you bring your inhaler?
      korean: 숨이 많이 가쁘네. 흡입기 가져왔어?
    - id: s-3630-01
      speaker: Mei
      english: It's in the front pocket of my backpack, if you can reach it.
      korean: 배낭 앞주머니에 있어. 좀 꺼내 줘.
    - id: s-3630-02
      speaker: Curtis
      english: Here you go. We can turn back if it doesn't help.
      korean: 여기. 그래도 안 나아지면 돌아가자.
    - id: s-3630-03
      speaker: Mei
      english: It usually kicks in fast, so just let me catch my breath.
      korean: 보통 약효가 금방 도니까 숨만 좀 고를게.
      notes:
        - phrase: kicks in
          meaning: 약효가 돌기 시작하다
          explanation: 약이나 카페인의 효과가 나타나기 시작하는 순간을 말해요.

- id: d-3631
  level: B1
  topic: Health
  title: A cramp in the night
  voices: { Abby: female, Rohan: male }
  sentences:
    - id: s-3631-00
      speaker: Abby
      english: Wake up, I've got a terrible cramp in my calf!
      korean: 일어나 봐, 종아리에 쥐가 심하게 났어!
      notes:
        - phrase: cramp
          meaning: 쥐, 경련
          explanation: 쥐가 난 부위는 in 뒤에 말해요. 복수형 cramps는 흔히 생리통을 뜻해요.
    - id: s-3631-01
      speaker: Rohan
      english: Straighten your leg, and I'll push your toes toward you.
      korean: 다리 쭉 펴 봐. 내가 발끝을 몸 쪽으로 밀어 줄게.
    - id: s-3631-02
      speaker: Abby
      english: Okay, it's starting to let up, but don't let go yet.
      korean: 응, 조금씩 풀린다. 그래도 아직 놓지 마.
